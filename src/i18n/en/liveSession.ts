export const liveSession = {
  status: {
    starting: "Getting ready",
    listening: "Listening",
    paused: "Paused",
    saving: "Saving",
    stopped: "Stopped",
  },
  timeElapsed: "{{time}} recorded",
  timeRemaining: "{{time}} left",
  hesitationUnit_one: "hesitation",
  hesitationUnit_other: "hesitations",
  rate: "{{rate}} per minute",
  ratePending: "Rate shows after 10\u00A0s",
  starting: "One moment…",
  levelMeter: "Microphone level",
  tooQuiet: "Too quiet. Come a bit closer.",
  lowQuota: "{{time}} of free listening left",
  topic: "Your topic",
  pause: "Pause",
  stop: "Stop",
  feedback: {
    beep: { label: "Beep", hint: "Switches to a vibration" },
    vibrate: { label: "Vibrate", hint: "Switches to a beep" },
  },
  actions: {
    resume: "Resume",
    retryStart: "Try again",
    retrySave: "Save again",
    showResult: "See how it went",
  },
  paused: {
    user: { title: "Take a breath", message: "The microphone is off for now." },
    interruption: { title: "Listening was interrupted", message: "Everything you said is kept." },
    "microphone-denied": {
      title: "Microphone access is off",
      message: "Allow it in Settings to go on, or tap Stop to save this take.",
    },
    "microphone-unavailable": {
      title: "The microphone is still busy",
      message: "End your call or close the app using it. Everything you said is kept.",
    },
  },
  startFailed: {
    "microphone-denied": {
      title: "Uhno needs the microphone",
      message: "Allow it in Settings. Your audio never leaves this phone.",
    },
    "microphone-unavailable": {
      title: "The microphone didn’t start",
      message: "A call or another app may be using it. Close that, then try again.",
    },
    model: {
      title: "The detector didn’t load",
      message: "Try again. If it keeps happening, restart or update Uhno. Your sessions are safe.",
    },
    storage: {
      title: "Storage is full or unavailable",
      message:
        "Free up space on your phone or delete old sessions. A minute takes about 2\u00A0MB.",
    },
  },
  saveFailed: {
    title: "This take isn’t saved yet",
    message: "The audio is safe. Free up some storage, then save again or restart Uhno.",
  },
  ended: {
    quota: {
      title: "Your free minutes ran out",
      message: "Your take is saved. Free minutes come back on Monday.",
    },
    "duration-limit": {
      title: "That’s the 2-hour limit",
      message: "Your take is saved. You can start another right away.",
    },
    "storage-failure": {
      title: "Storage is full or unavailable",
      message: "Your take is saved up to here. Free up some space before the next one.",
    },
    "microphone-failure": {
      title: "The microphone stopped",
      message: "Your take is saved up to here. Check that Uhno still has microphone access.",
    },
    "model-failure": {
      title: "The detector stopped",
      message: "Your take is saved up to here. If it happens again, restart Uhno.",
    },
  },
  leave: {
    label: "Leave",
    title: "End this take?",
    message: "Save it to see how it went.",
    testTitle: "End the test early?",
    testMessage: "A test needs the full 60 seconds to get a score.",
    save: "Stop and save",
    resume: "Keep going",
    discard: "Discard this take",
  },
  defaultTitle: {
    morning: "Morning practice",
    afternoon: "Afternoon practice",
    evening: "Evening practice",
    test: "60-second test",
  },
};
