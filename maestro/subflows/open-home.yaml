appId: app.uhno
name: Open Home on a fresh install with every permission granted
---
- launchApp: { clearState: true, permissions: { all: allow } }
- runFlow: reach-microphone-step.yaml
- tapOn: { id: onboarding-skip }
- assertVisible: { id: home-screen }
