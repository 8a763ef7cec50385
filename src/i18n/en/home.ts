export const home = {
  settings: "Settings",
  start: "Start",
  startHint: "Starts listening and recording a take",
  greeting: {
    firstUse: "Tap Start, then try saying “{{filler}}”.",
    ready: "Put me on the table and start talking.",
    quotaReached: "Out of minutes? The test is still free.",
    microphoneDenied: "I can’t hear you right now.",
  },
  recovered: {
    title: "I saved your last take",
    message: "Uhno closed after {{duration}}.",
    open: "See the debrief",
    dismiss: "Dismiss",
  },
  test: {
    title: "60-second test",
    withoutScore: "Always free · get your score",
    withScore: "Always free · best score {{score}}",
  },
};
