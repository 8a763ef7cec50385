import type { debrief as english } from "@/src/i18n/en/debrief";
import type { Translation } from "@/src/i18n/translation";

import { phraseAdvice } from "./phraseAdvice";

export const debrief: Translation<typeof english> = {
  title: "Bilan",
  startAnother: "Nouvelle prise",
  openQuote: "« ",
  closeQuote: " »",
  quote: "« {{text}} »",
  seconds: "{{seconds}} s",
  play: "Écouter : {{label}}",
  stop: "Arrêter : {{label}}",
  showAll: "Tout afficher ({{count}})",
  showMore: "Voir la suite (encore {{count}})",
  showFewer: "Réduire",
  review: {
    title: "Réécouter la prise",
    description: "L’enregistrement complet",
  },

  noSpeech: {
    title: "Aucune parole entendue",
    message: "Rapprochez le téléphone, vérifiez que rien ne couvre le micro, puis réessayez.",
  },
  notFound: {
    title: "Cette prise n’existe plus",
    message: "Elle a été supprimée de ce téléphone.",
  },
  loadFailure: {
    title: "Impossible d’ouvrir ce bilan",
    message: "Votre prise est bien enregistrée.",
  },
  audioMissing: "L’enregistrement est introuvable : rien ne peut être écouté ici.",
  playbackFailure: "La lecture a échoué. Touchez à nouveau pour réessayer.",

  endReason: {
    quota: {
      title: "Minutes gratuites écoulées",
      message: "Cette prise s’est arrêtée à la limite de la semaine. Elle est enregistrée.",
    },
    "duration-limit": {
      title: "Deux heures, déjà",
      message: "Une prise ne peut pas durer plus longtemps. Celle-ci est enregistrée.",
    },
    "storage-failure": {
      title: "Stockage plein ou inaccessible",
      message: "La prise est enregistrée jusque-là. Libérez de l’espace avant la suivante.",
    },
    "microphone-failure": {
      title: "Le micro s’est arrêté",
      message: "La prise est enregistrée jusque-là.",
    },
    "model-failure": {
      title: "Uhno a cessé d’écouter",
      message: "La prise est enregistrée jusque-là. Si cela se reproduit, relancez l’app.",
    },
    recovered: {
      title: "Cette prise a été récupérée",
      message: "Uhno s’est fermé pendant que vous parliez. La prise est enregistrée jusque-là.",
    },
  },

  headline: {
    short: "Une prise courte",
    "mostly-silent": "Surtout du silence",
    "no-hesitations": "Pas une hésitation",
    first: "Votre point de départ",
    best: "Votre meilleure prise",
    better: "C’était plus fluide",
    steady: "Vous gardez le cap",
    worse: "Chaque prise compte",
  },
  comparison: {
    short: "Parlez au moins 10 secondes pour un bilan complet",
    "mostly-silent": "Trop peu de parole pour comparer cette prise",
    first: "Votre prochaine prise sera comparée à celle-ci",
    fewer: "{{change}} de moins par minute que la dernière fois",
    more: "{{change}} de plus par minute que la dernière fois",
    same: "Autant par minute que la dernière fois",
  },

  tip: {
    caption: "Pour la prochaine prise",
    "speak-longer": {
      title: "Donnez une réponse entière",
      evidence: "Vous avez parlé {{speech}}. Trente secondes suffisent à révéler vos habitudes.",
    },
    "slow-down": {
      title: "Ralentissez",
      evidence:
        "Vous avez parlé à {{wordsPerMinute}} mots par minute, pour un débit confortable de {{min}} à {{max}}. Respirez à la fin de chaque phrase.",
    },
    "speed-up": {
      title: "Donnez du rythme",
      evidence:
        "Vous avez parlé à {{wordsPerMinute}} mots par minute, pour un débit confortable de {{min}} à {{max}}. Racontez comme à un ami.",
    },
    "hold-pause": {
      title: "Reprenez sans « {{token}} »",
      evidence:
        "{{count}} de vos {{totalCount}} hésitations suivaient une pause. Gardez le silence jusqu’à ce que le premier mot soit prêt.",
    },
    "rehearse-opening": {
      title: "Apprenez le début par cœur",
      evidence:
        "{{count}} de vos {{totalCount}} hésitations sont survenues dès le début, en {{opening}}. Préparez vos deux premières phrases.",
    },
    "pause-instead": {
      title: "Remplacez « {{token}} » par un silence",
      evidence:
        "Vous avez hésité {{rate}} fois par minute. Quand vous le sentez venir, fermez la bouche et respirez.",
    },
    "plan-points": {
      title: "Préparez trois idées",
      evidence:
        "Vous avez hésité {{rate}} fois par minute. Quand la suite est prête, il n’y a plus de vide à combler par « {{token}} ».",
    },
    "drop-phrase": {
      title: "Dites-le sans « {{text}} »",
      evidence_one: "Cette formule a affaibli votre propos une fois. {{advice}}.",
      evidence_other: "Cette formule a affaibli votre propos {{count}} fois. {{advice}}.",
    },
    "even-pace": {
      title: "Gardez un débit régulier",
      evidence:
        "{{wordsPerMinute}} mots par minute en moyenne, mais {{peak}} vers {{time}}. Laissez respirer ce passage.",
    },
    "shorten-pause": {
      title: "Préparez la transition à {{time}}",
      evidence: "Le silence y a duré {{length}}. Prévoyez une phrase qui mène à l’idée suivante.",
    },
    "add-pauses": {
      title: "Laissez résonner une idée",
      evidence:
        "Vous avez parlé {{speech}} sans pause. Arrêtez-vous deux secondes après votre meilleure phrase.",
    },
    "raise-difficulty": {
      title: "Corsez la question",
      evidence_zero: "Aucune hésitation en {{speech}}. Faites-en autant sur un sujet improvisé.",
      evidence_one: "Une seule hésitation en {{speech}}. Faites-en autant sur un sujet improvisé.",
      evidence_other:
        "Seulement {{count}} hésitations en {{speech}}. Faites-en autant sur un sujet improvisé.",
    },
  },

  hesitations: {
    title: "Hésitations",
    duration: "en {{duration}}",
    rate: "{{rate}} par minute",
    noRate: "Prise trop courte",
    tokenCount: "{{token}} × {{count}}",
    waveform_one: "Forme d’onde de {{duration}} avec {{count}} hésitation marquée",
    waveform_other: "Forme d’onde de {{duration}} avec {{count}} hésitations marquées",
    densestWindow: "le passage le plus hésitant",
    listen_one: "L’écouter",
    listen_other: "Les écouter une à une",
    verdict: {
      unrated: "Avec les mots qui précèdent",
      low: "À ce rythme, c’est naturel",
      moderate: "Assez pour qu’on les remarque",
      high: "Assez pour distraire l’auditoire",
    },
    fluentRange: "Plus long passage fluide",
    wholeRange: "Écoutez comme c’est fluide",
    fluentRangeDetail: "{{length}}, à partir de {{time}}",
  },

  pace: {
    title: "Débit",
    unit: "mots/min",
    unitName: "mots par minute",
    tooShort: "Dès 10 s de parole",
    tooLittleTranscribed: "Trop peu de mots transcrits",
    verdict: { slow: "Lent", comfortable: "Confortable", fast: "Rapide" },
    summary: {
      steady: "{{verdict}} du début à la fin.",
      rush: "{{verdict}} dans l’ensemble, avec une pointe à {{wordsPerMinute}} vers {{time}}.",
      slowdown: "{{verdict}} dans l’ensemble, avec un creux à {{wordsPerMinute}} vers {{time}}.",
      pause: "{{verdict}} dans l’ensemble. Le creux vers {{time}} est une pause.",
    },
    chart:
      "Courbe de votre débit, de {{lowest}} à {{highest}} mots par minute. Un débit confortable va de {{min}} à {{max}}.",
  },

  pauses: {
    title: "Pauses",
    longest: "Jusqu’à {{length}}",
    none: "Rien au-delà de 1,5 s",
    empty: "Aucun silence n’a dépassé une seconde et demie.",
    verdict: { natural: "durée naturelle", long: "visez moins de 5 s" },
    row: "{{length}} à {{time}}",
    precedingText: "après « …{{text}} »",
  },

  phrases: {
    title: "Formules prudentes",
    mostly: "Surtout « {{text}} »",
    example: "Dont « {{text}} »",
    none: "Clair et direct",
    noneInPart: "Dans la partie transcrite",
    empty: "Aucune formule n’a affaibli votre propos.",
    emptyInPart: "Aucune dans la partie transcrite.",
    row: "« {{text}} » à {{time}}",
    advice: phraseAdvice,
  },

  coachTips: { title: "Conseils du coach en direct" },

  transcript: {
    needed: "Sans transcription",
    pendingShort: "Transcription…",
    progress: "{{percent}} % transcrits",
    pending: "La transcription se termine sur votre téléphone…",
  },
};
