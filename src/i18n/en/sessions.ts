export const sessions = {
  title: "Sessions",
  empty: {
    title: "No sessions yet –\ntap the red button.",
    message: "Every take is kept on this phone, so you can listen back and watch your progress.",
    action: "Start a take",
  },
  loadFailure: {
    title: "Your sessions didn’t load",
    message: "They are still on this phone. Try again.",
  },
  periods: { "this-week": "This week", "last-week": "Last week" },
  row: {
    perMinute: "/min",
    spokenRate: "{{rate}} per minute",
    spokenDuration: "length {{duration}}",
    spokenScore: "score {{score}}",
    hesitationCount_one: "{{count}} hesitation",
    hesitationCount_other: "{{count}} hesitations",
    tooShort: "Under 10 s",
    noSpeech: "No speech",
    littleSpeech: "Little speech: not in the trend",
    recovered: "Recovered",
    delete: "Delete",
  },
  deletion: {
    title: "Delete this session?",
    description:
      "“{{title}}” will be removed from this phone, with its audio, transcript and debrief. This can’t be undone.",
    confirm: "Delete session",
    failure: "The deletion didn’t finish. Try again.",
  },
  trend: {
    title: "Hesitations per minute",
    falling: "Falling overall",
    fallingFrom: "Falling · from {{rate}}",
    rising: "Rising overall",
    risingFrom: "Rising · from {{rate}}",
    flat: "Holding steady",
    baseline: "Your starting point",
    undecided: "Too early to tell",
    missingCount_one: "One more take will show which way you’re heading.",
    missingCount_other: "{{count}} more takes will show which way you’re heading.",
    risingAdvice: "New material often does that. Try the same answer twice in a row.",
    scope: {
      en: "Compares your English takes at sensitivity {{sensitivity}}.",
      fr: "Compares your French takes at sensitivity {{sensitivity}}.",
    },
    unavailable: {
      en: "Speak English for 10 seconds or more to start your trend.",
      fr: "Speak French for 10 seconds or more to start your trend.",
    },
    chartSummary:
      "Chart of hesitations per minute over {{sessionCount}} takes: {{firstRate}} at first, {{latestRate}} in the latest, {{lowestRate}} at best.",
  },
  homeCard: {
    default: "Listen back and follow your progress",
    latest: "Last take: {{rate}} per minute",
    falling: "Down to {{rate}} per minute",
    rising: "Up to {{rate}} per minute",
  },
};
