appId: app.uhno
name: A session is recovered after the app is killed
---
- runFlow: subflows/open-home.yaml
- runFlow: subflows/start-session.yaml
- stopApp
- launchApp
- tapOn: { id: home-recovered-open }
- assertVisible: { id: debrief-screen }
