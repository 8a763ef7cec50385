import { phraseAdvice } from "./phraseAdvice";

export const debrief = {
  title: "Debrief",
  startAnother: "Another take",
  openQuote: "“",
  closeQuote: "”",
  quote: "“{{text}}”",
  seconds: "{{seconds}}\u00A0s",
  play: "Play: {{label}}",
  stop: "Stop: {{label}}",
  showAll: "Show all {{count}}",
  showMore: "Show more ({{count}} left)",
  showFewer: "Show fewer",
  review: { title: "Replay this take", description: "The whole recording, from any point" },

  noSpeech: {
    title: "No speech was heard",
    message: "Put the phone closer, check that nothing covers the microphone, and try again.",
  },
  notFound: { title: "This take is gone", message: "It has been deleted from this phone." },
  loadFailure: { title: "This debrief won’t open", message: "Your take is still saved." },
  audioMissing: "The recording is missing, so nothing here can be played.",
  playbackFailure: "That didn’t play. Tap it to try again.",

  endReason: {
    quota: {
      title: "Your free minutes ran out",
      message: "This take stopped at the weekly limit, and it’s saved.",
    },
    "duration-limit": {
      title: "That was two hours",
      message: "A take can’t run any longer, so this one stopped. It’s saved.",
    },
    "storage-failure": {
      title: "Storage was full or unavailable",
      message: "The take is saved up to that point. Free up some space before the next one.",
    },
    "microphone-failure": {
      title: "The microphone stopped",
      message: "The take is saved up to that point.",
    },
    "model-failure": {
      title: "Uhno stopped listening",
      message: "The take is saved up to that point. If it happens again, restart the app.",
    },
    recovered: {
      title: "This take was recovered",
      message: "Uhno closed while you were talking. The take is saved up to that point.",
    },
  },

  headline: {
    short: "A short take",
    "mostly-silent": "Mostly silence",
    "no-hesitations": "Not one hesitation",
    first: "Your starting point",
    best: "Your cleanest take yet",
    better: "That was smoother",
    steady: "Holding steady",
    worse: "Every take is practice",
  },
  comparison: {
    short: "Talk for 10 seconds for a full debrief",
    "mostly-silent": "Too little speech to compare this take",
    first: "Later takes are compared to this one",
    fewer: "{{change}} fewer a minute than last time",
    more: "{{change}} more a minute than last time",
    same: "The same rate as last time",
  },

  tip: {
    caption: "For your next take",
    "speak-longer": {
      title: "Give a whole answer",
      evidence: "You spoke for {{speech}}. Thirty seconds is enough for your habits to show.",
    },
    "slow-down": {
      title: "Slow down",
      evidence:
        "You spoke at {{wordsPerMinute}} words a minute, and {{min}} to {{max}} is comfortable. Breathe at the end of each sentence.",
    },
    "speed-up": {
      title: "Pick up the pace",
      evidence:
        "You spoke at {{wordsPerMinute}} words a minute, and {{min}} to {{max}} is comfortable. Tell it as you would to a friend.",
    },
    "hold-pause": {
      title: "Start after a pause without “{{token}}”",
      evidence:
        "{{count}} of your {{totalCount}} came right after a pause. Keep the silence until the first word is ready.",
    },
    "rehearse-opening": {
      title: "Learn your opening by heart",
      evidence:
        "{{count}} of your {{totalCount}} hesitations came in the first {{opening}}. Know your first two sentences before you start.",
    },
    "pause-instead": {
      title: "Swap “{{token}}” for a silent pause",
      evidence:
        "You hesitated {{rate}} times a minute. When you feel one coming, close your mouth and breathe.",
    },
    "plan-points": {
      title: "Plan three points first",
      evidence:
        "You hesitated {{rate}} times a minute. When you know what comes next, there’s no gap to fill with “{{token}}”.",
    },
    "drop-phrase": {
      title: "Say it without “{{text}}”",
      evidence_one: "It softened your point once. {{advice}}.",
      evidence_other: "It softened your point {{count}} times. {{advice}}.",
    },
    "even-pace": {
      title: "Keep an even pace",
      evidence:
        "You averaged {{wordsPerMinute}} words a minute but reached {{peak}} around {{time}}. Give that part more room.",
    },
    "shorten-pause": {
      title: "Prepare the link at {{time}}",
      evidence:
        "You stopped there for {{length}}. Have one sentence ready that leads to your next point.",
    },
    "add-pauses": {
      title: "Let a key point land",
      evidence:
        "You spoke for {{speech}} without a pause. Stop for two seconds after your best line.",
    },
    "raise-difficulty": {
      title: "Try a harder question",
      evidence_zero:
        "No hesitation in {{speech}}. See if that holds on a topic you haven’t prepared.",
      evidence_one:
        "Only 1 hesitation in {{speech}}. See if that holds on a topic you haven’t prepared.",
      evidence_other:
        "Only {{count}} hesitations in {{speech}}. See if that holds on a topic you haven’t prepared.",
    },
  },

  hesitations: {
    title: "Hesitations",
    duration: "in {{duration}}",
    rate: "{{rate}} per minute",
    noRate: "Too short to rate",
    tokenCount: "{{token}} × {{count}}",
    waveform_one: "Waveform of {{duration}} with {{count}} hesitation marked",
    waveform_other: "Waveform of {{duration}} with {{count}} hesitations marked",
    densestWindow: "where you had the most",
    listen_one: "Listen to it",
    listen_other: "Listen to each one",
    verdict: {
      unrated: "With the words that led up to it",
      low: "A few a minute is normal speech",
      moderate: "Often enough to be noticed",
      high: "Often enough to distract",
    },
    fluentRange: "Longest stretch without one",
    wholeRange: "Hear how clean it sounds",
    fluentRangeDetail: "{{length}}, starting at {{time}}",
  },

  pace: {
    title: "Pace",
    unit: "wpm",
    unitName: "words per minute",
    tooShort: "Needs 10\u00A0s of speech",
    tooLittleTranscribed: "Too little transcribed",
    verdict: { slow: "Slow", comfortable: "Comfortable", fast: "Fast" },
    summary: {
      steady: "{{verdict}} from start to finish.",
      rush: "{{verdict}} overall, with a rush to {{wordsPerMinute}} around {{time}}.",
      slowdown: "{{verdict}} overall, down to {{wordsPerMinute}} around {{time}}.",
      pause: "{{verdict}} overall. The dip around {{time}} is a pause.",
    },
    chart:
      "Chart of your pace, from {{lowest}} to {{highest}} words per minute. Comfortable is {{min}} to {{max}}.",
  },

  pauses: {
    title: "Pauses",
    longest: "Longest {{length}}",
    none: "None over 1.5\u00A0s",
    empty: "You never stopped for more than a second and a half.",
    verdict: { natural: "a natural length", long: "aim for under 5\u00A0s" },
    row: "{{length}} at {{time}}",
    precedingText: "after “…{{text}}”",
  },

  phrases: {
    title: "Cautious phrases",
    mostly: "Mostly “{{text}}”",
    example: "Such as “{{text}}”",
    none: "Clear and direct",
    noneInPart: "In the part transcribed",
    empty: "Nothing you said softened your point.",
    emptyInPart: "None in the part that was transcribed.",
    row: "“{{text}}” at {{time}}",
    advice: phraseAdvice,
  },

  coachTips: { title: "From the live coach" },

  transcript: {
    needed: "Needs a transcript",
    pendingShort: "Transcribing…",
    progress: "{{percent}}% transcribed",
    pending: "Finishing the transcript on your phone…",
  },
};
