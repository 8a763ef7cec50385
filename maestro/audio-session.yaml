appId: app.uhno
name: A session records after a beep sample and a sensitivity trial
---
- runFlow: subflows/open-home.yaml
- tapOn: { id: home-settings }
- tapOn: { id: settings-feedback-beep }
- scrollUntilVisible: { element: { id: settings-trial } }
- tapOn: { id: settings-trial }
- tapOn: { id: trial-stop }
- tapOn: { id: trial-done }
- tapOn: { id: header-back }
- runFlow: subflows/start-session.yaml
