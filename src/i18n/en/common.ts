export const common = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  done: "Done",
  loading: "Loading",
  retry: "Retry",
  openSettings: "Open Settings",
  today: "Today",
  yesterday: "Yesterday",
  practiceLanguage: "Practice language",
  microphoneDenied: {
    title: "The microphone is off",
    message:
      "Allow it in your phone’s settings so that Uhno can hear you. Your audio stays on this phone.",
  },
  startupFailure: {
    title: "Your sessions can’t be opened",
    message:
      "Nothing has been erased. If your phone’s storage is full, free some up, then try again. Otherwise, check for an update to Uhno.",
  },
  renderFailure: {
    title: "Something went wrong",
    message: "Your sessions are safe on this phone.",
    action: "Back to Home",
  },
  preferenceFailure: {
    title: "That change wasn’t saved",
    message:
      "It applies until you close Uhno. Free up some storage on your phone, then set it again.",
  },
};
