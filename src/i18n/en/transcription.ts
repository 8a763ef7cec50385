export const transcription = {
  transcribe: "Transcribe now",
  retryFailure: "The last try didn’t work.",
  partial: {
    title: "The transcript is partial",
    message:
      "Pace and cautious phrases come from the {{percent}}% of this take that was transcribed.",
  },
  missing: {
    title: "This take has no transcript",
    message: "Pace and cautious phrases need one. It’s made on your phone, from the recording.",
  },
  empty: {
    title: "No words were recognized",
    message:
      "Pace and cautious phrases need them. Speak closer to the phone, in the language chosen on Home.",
  },

  languageName: { en: "English", fr: "French" },
  requestFailure: "That didn’t work. Please try again.",
  downloadFailure: "The download didn’t finish. Check your connection, then try again.",
  "permission-undetermined": {
    title: "Allow the microphone",
    message:
      "Pace and cautious phrases need a transcript. Your phone needs microphone access to make one. Your audio never leaves it.",
    action: "Allow",
  },
  "permission-denied": {
    title: "Microphone access is off",
    message:
      "Pace and cautious phrases need a transcript. Your phone needs microphone access to make one: turn it on for Uhno in Settings.",
  },
  "language-not-installed": {
    title: "Download {{language}} for transcripts",
    message:
      "Pace and cautious phrases need your phone’s {{language}} speech pack. Download it once, and they work offline.",
    action: "Download",
  },
  downloading: {
    title: "Download in progress…",
    message:
      "Your phone may wait for Wi-Fi. You can keep practicing and transcribe your takes later.",
    action: "Ask again",
  },
  "service-disabled": {
    title: "Turn on Dictation",
    message:
      "Transcripts need it. In Settings, open General, then Keyboard, and turn on Enable Dictation with {{language}} among its languages.",
  },
  unsupported: {
    title: "No transcripts on this phone",
    message:
      "It can’t transcribe {{language}} offline, and Uhno never sends your audio away. A system update may add it. Hesitations and pauses work without it.",
  },
};
