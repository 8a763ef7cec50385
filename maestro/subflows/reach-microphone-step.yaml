appId: app.uhno
name: Go through onboarding up to the microphone
---
- tapOn: { id: onboarding-privacy-continue }
- tapOn: { id: onboarding-language-en }
- tapOn: { id: onboarding-language-continue }
