appId: app.uhno
name: Start a session from Home and wait for 3 s of audio
---
- tapOn: { id: home-start }
- extendedWaitUntil: { visible: { id: live-status-listening }, timeout: 20000 }
# The time counts captured samples, so it advances only if the microphone delivers them.
- extendedWaitUntil:
    { visible: { id: live-time, text: ".*0:(0[3-9]|[1-5][0-9]).*" }, timeout: 20000 }
