appId: app.uhno
name: A first launch leads through the 60-second test to its result
---
- launchApp: { clearState: true, permissions: { all: allow } }
- runFlow: subflows/reach-microphone-step.yaml
- tapOn: { id: onboarding-test }
- tapOn: { id: test-start }
- extendedWaitUntil: { visible: { id: test-result-screen }, timeout: 90000 }
- assertVisible: { id: test-waveform }
