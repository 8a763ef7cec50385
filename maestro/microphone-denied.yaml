appId: app.uhno
name: A denied microphone is explained on Home and disables the button
---
- launchApp: { clearState: true, permissions: { all: deny } }
- runFlow: subflows/reach-microphone-step.yaml
# Android still shows its dialog for a permission that was revoked but never requested.
- runFlow:
    when: { platform: Android }
    commands:
      - tapOn: { id: onboarding-microphone-continue }
      - tapOn: { id: ".*permission_deny_button" }
- assertVisible: { id: onboarding-denied }
- tapOn: { id: onboarding-skip }
- assertVisible: { id: microphone-denied }
- assertVisible: { id: home-start, enabled: false }
