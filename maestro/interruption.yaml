appId: app.uhno
name: A session pauses in the background and resumes
---
- runFlow: subflows/open-home.yaml
- runFlow: subflows/start-session.yaml
- pressKey: Home
- launchApp: { stopApp: false }
- assertVisible: { id: live-status-paused }
- tapOn: { id: live-notice-action }
- assertVisible: { id: live-status-listening }
- tapOn: { id: live-stop }
- assertVisible: { id: debrief-screen }
