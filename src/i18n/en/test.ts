export const test = {
  title: "60-second test",
  intro: {
    categories: { interview: "Interview", pitch: "Pitch", story: "Story" },
    anotherTopic: "Another topic",
    talkTitle: { en: "Talk for one minute in English", fr: "Talk for one minute in French" },
    talkDescription: "On this topic, or on anything you like.",
    scoreTitle: "Start with {{maxScore}} points",
    scoreDescription: "Each hesitation costs {{penalty}}. Pauses are free.",
    freeTitle: "Always free",
    freeDescription: "It never uses your weekly minutes.",
    start: "Start the test",
  },
  result: {
    outOf: "out of {{maxScore}}",
    newBest: "A new best",
    verdicts: {
      flawless: "Flawless",
      polished: "Very polished",
      natural: "Nice and natural",
      noticeable: "Getting there",
      frequent: "A place to start",
    },
    noHesitations: "A whole minute without a hesitation",
    penalty_one: "{{count}} hesitation, {{penalty}} points",
    penalty_other: "{{count}} hesitations, {{penalty}} points each",
    rankings: {
      first: "Your best so far",
      newBest: "Up from {{bestScore}}",
      equalsBest: "Matches your best",
      belowBest: "Best so far: {{bestScore}}",
    },
    listen: "Listen to this take",
    share: "Share my score",
    shareText:
      "I scored {{score}}/{{maxScore}} on Uhno’s 60-second speaking test. Can you talk for a minute without an “um”?",
    shareFailure: "Sharing didn’t open. Try once more.",
    seeDebrief: "See the debrief",
    tryAgain: "Try again",
  },
  unscored: {
    seconds: "{{seconds}} s",
    noScore: "No score this time",
    stoppedEarly: {
      title: "Stopped early",
      caption: "of {{seconds}} s",
      message: "A score takes the whole minute. Keep talking until the countdown ends.",
    },
    tooLittleSpeech: {
      title: "Too little speech",
      caption: "of speech",
      message: "A score takes at least {{seconds}} seconds of talking. Keep the phone close.",
    },
    failures: {
      "storage-failure": "Storage is full or unavailable. Free up some space, then try again.",
      "microphone-failure":
        "The microphone stopped before the minute was up. Check that no other app is using it.",
      "model-failure":
        "Detection stopped before the minute was up. What you said until then is saved.",
    },
  },
  loadFailure: { title: "This result can’t be opened", message: "Nothing has been erased." },
  deleted: { title: "This test was deleted", message: "Another one only takes a minute." },
};
