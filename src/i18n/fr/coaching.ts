import type { coaching as english } from "@/src/i18n/en/coaching";
import type { Translation } from "@/src/i18n/translation";

export const coaching: Translation<typeof english> = {
  analysis: {
    title: "Vos phrases, en mieux",
    privacy: "Seul le texte est envoyé, jamais l’audio.",
    offline: "Vous êtes hors ligne. La prise est enregistrée, vous pourrez l’analyser plus tard.",
    limitReached: "Vos analyses gratuites sont épuisées. Uhno Pro est sans limite.",
    remaining_one: "Encore {{count}}\u00A0analyse gratuite.",
    remaining_other: "Encore {{count}}\u00A0analyses gratuites.",
    analyze: "Analyser avec l’IA",
    needsInternet: "Connexion requise",
    finishingTranscript: "Disponible dans un instant, dès la fin de la transcription.",
    pending: "Lecture de votre transcription…",
    pendingDetail: "Vous pouvez quitter cet écran. Le résultat sera enregistré avec cette prise.",
    unavailable: "L’analyse IA n’est pas disponible dans cette version d’Uhno.",
    turnedOff: "Le coach IA est désactivé\u00A0: rien n’est envoyé.",
    turnOn: "L’activer dans les réglages",
    noTranscript:
      "L’IA travaille à partir de la transcription, et cette prise n’en a pas. Consultez le message en haut du bilan.",
    noWords: "Aucun mot n’a été entendu dans cette prise\u00A0: il n’y a rien à réécrire.",
    partialTranscript:
      "La transcription est partielle\u00A0: l’IA ne lirait qu’une partie de cette prise.",
    original: "Vous avez dit",
    improved: "Essayez",
    nothingToImprove: "Rien à améliorer",
    nothingToImproveDetail: "Vos phrases sont déjà claires et directes.",
    truncated: "Cette prise est longue\u00A0: seule la première partie a été analysée.",
    disclaimer: "Rédigé par une IA. Gardez ce qui vous ressemble.",
    done: "L’analyse est prête",
    failed: "L’analyse n’a pas abouti",
    notCounted: "Aucune analyse gratuite n’a été décomptée.",
    failures: {
      timeout: "L’IA a mis trop de temps à répondre.",
      unreachable: "Le service d’IA est injoignable.",
      "rate-limited": "Le service d’IA est saturé. Patientez une minute.",
      "service-error": "Le service d’IA rencontre un problème.",
      refused: "L’IA a refusé de traiter cette transcription.",
      "invalid-reply": "La réponse de l’IA est inutilisable.",
      "not-permitted": "Elle s’est arrêtée quand vous avez modifié vos réglages d’IA.",
      interrupted: "Elle a été interrompue avant l’enregistrement de la réponse.",
    },
    saveFailed: "L’analyse n’a pas pu être enregistrée. Libérez de l’espace, puis réessayez.",
    loadFailed: "L’analyse n’a pas pu être chargée.",
  },
  consent: {
    analysis: {
      title: "Envoyer cette transcription à une IA\u00A0?",
      allow: "Autoriser et analyser",
    },
    "live-coach": {
      title: "Envoyer vos propos à une IA en direct\u00A0?",
      allow: "Autoriser et activer",
    },
    description:
      "Un service d’IA tiers réécrit vos phrases et rédige les conseils du coach en direct.",
    text: {
      title: "Seul le texte est envoyé",
      description: "{{maxLength}} caractères au plus.",
    },
    audio: { title: "L’audio reste sur l’appareil", description: "Il n’est jamais envoyé." },
    revocation: {
      title: "Vous pouvez changer d’avis",
      description: "Retirez votre accord à tout moment dans les réglages.",
    },
    decline: "Pas maintenant",
  },
  liveCoach: {
    label: "Coach",
    waiting: "Continuez. Les conseils s’affichent ici.",
  },
  settings: {
    title: "Coach IA",
    aiCoach: "Coach IA",
    aiCoachDetail: "Améliore vos phrases après une prise",
    liveCoach: "Coach en direct",
    liveCoachDetail: "Un conseil pendant que vous parlez",
    liveCoachNeedsAiCoach: "Nécessite le coach IA",
    liveCoachNeedsPro: "Prises gratuites épuisées. Nécessite Uhno Pro",
    consent: "Accord",
    consentGiven: "Donné le {{date}}",
    consentNotGiven: "Non donné. Il vous sera demandé avant tout envoi",
    revoke: "Retirer",
    analysisCount_one: "{{count}}\u00A0analyse",
    analysisCount_other: "{{count}}\u00A0analyses",
    talkCount_one: "{{count}}\u00A0prise",
    talkCount_other: "{{count}}\u00A0prises",
    freeUses:
      "En formule gratuite, il vous reste {{analyses}} et {{talks}} avec le coach en direct.",
    unavailable: "Le coach IA n’est pas disponible dans cette version d’Uhno.",
  },
};
