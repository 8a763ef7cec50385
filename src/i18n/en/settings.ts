export const settings = {
  title: "Settings",
  detection: {
    title: "Detection",
    feedback: "Feedback",
    feedbackModes: { beep: "Beep", vibrate: "Vibration" },
    sampleFailure: "The sample couldn’t play.",
    language: "Language",
    sensitivity: "Sensitivity",
    fewerFalseBeeps: "Fewer false beeps",
    fewerMisses: "Fewer misses",
    sensitivityChanged:
      "Your last take used {{sensitivity}}. Your best score and your progress only compare takes at the same sensitivity.",
    accuracy:
      "Most hesitations are caught within about 0.2 s. Very short ones may be missed, and similar sounds may cause a false beep.",
  },
  trial: {
    title: "Try it with your voice",
    description:
      "Talk for {{seconds}} seconds and say “{{filler}}” once or twice. Nothing is saved.",
    starting: "Getting ready…",
    listening: "Listening · {{seconds}} s left",
    hesitations_one: "hesitation",
    hesitations_other: "hesitations",
    advice: "Missed one? Slide right. A false beep? Slide left.",
    failure: "Uhno couldn’t listen. Check that no call or other app is using the microphone.",
    start: "Start talking",
    stop: "Stop",
    tryAgain: "Try again",
  },
  storage: {
    title: "Storage",
    used: "Storage used",
    megabytes: "{{size}} MB",
    gigabytes: "{{size}} GB",
    sessions_zero: "No sessions",
    sessions_one: "{{count, number}} session",
    sessions_other: "{{count, number}} sessions",
    loadFailure: "Couldn’t be measured",
    deleteAll: "Delete all sessions",
    confirmTitle: "Delete all sessions?",
    confirmDescription:
      "Every recording, transcript, debrief and test score is erased from this phone. This can’t be undone.",
    confirm: "Delete all",
    deleteFailure: "Not everything could be deleted. Try again.",
  },
  about: {
    rate: "Rate the app",
    rateFailure: "The store didn’t open. Try again later.",
    version: "Version {{version}}",
  },
  privacy: {
    title: "Privacy",
    headline: "Your voice never leaves this phone",
    summary: "Uhno has no account, no ads and no analytics.",
    onPhone: "Stays on your phone",
    audio: {
      title: "Your audio",
      description:
        "Hesitations are detected on the phone, with or without internet. The microphone is on only during a take or a voice trial.",
    },
    transcript: {
      title: "Speech recognition",
      description:
        "Your phone writes the transcript itself. If it can’t do that offline, there is no transcript.",
    },
    sessions: {
      title: "Your sessions",
      description: "They are left out of cloud backups, so they don’t move to a new phone.",
    },
    withConsent: "Leaves only if you choose",
    analysis: {
      title: "AI analysis",
      description:
        "With your consent, the text of one take goes to a third-party AI when you ask for an analysis. Never the audio.",
    },
    liveCoach: {
      title: "Live coach",
      description:
        "If you turn it on, the text of your last 30 seconds goes to the same AI while you talk.",
    },
    sharing: {
      title: "A shared score",
      description: "The message holds your score and a link to the app, and nothing that you said.",
    },
    control: "You’re in control",
    revoke: {
      title: "Take back your consent",
      description: "Revoke it or turn off the AI coach in Settings, and nothing more is sent.",
    },
    deletion: {
      title: "Delete for good",
      description:
        "Deleting a session erases its audio, transcript and results. Removing the app erases them all.",
    },
  },
  licenses: {
    title: "Licenses",
    introduction: "Uhno is built on work that others have shared. Thank you to all of them.",
    datasets: "Speech and sound",
    datasetsFooter:
      "Excerpts of these recordings, resampled and compressed, were used to train or evaluate the detection models. The app contains none of the audio.",
    fonts: "Fonts and icons",
    software: "Open-source software",
  },
};
