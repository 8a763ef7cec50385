import type { sessions as english } from "@/src/i18n/en/sessions";
import type { Translation } from "@/src/i18n/translation";

export const sessions: Translation<typeof english> = {
  title: "Séances",
  empty: {
    title: "Pas encore de séance :\ntouchez le bouton rouge.",
    message: "Vos prises restent sur ce téléphone. Réécoutez-les et suivez vos progrès.",
    action: "Commencer une prise",
  },
  loadFailure: {
    title: "Impossible de charger vos séances",
    message: "Elles sont toujours sur ce téléphone. Réessayez.",
  },
  periods: { "this-week": "Cette semaine", "last-week": "La semaine dernière" },
  row: {
    perMinute: "/min",
    spokenRate: "{{rate}} par minute",
    spokenDuration: "durée {{duration}}",
    spokenScore: "score {{score}}",
    hesitationCount_one: "{{count}} hésitation",
    hesitationCount_other: "{{count}} hésitations",
    tooShort: "Trop courte",
    noSpeech: "Sans parole",
    littleSpeech: "Peu de parole : hors tendance",
    recovered: "Récupérée",
    delete: "Supprimer",
  },
  deletion: {
    title: "Supprimer cette séance ?",
    description:
      "La séance « {{title}} » sera effacée de ce téléphone, avec son audio, sa transcription et son bilan. Cette action est définitive.",
    confirm: "Supprimer la séance",
    failure: "La suppression n’a pas abouti. Réessayez.",
  },
  trend: {
    title: "Hésitations par minute",
    falling: "Plutôt en baisse",
    fallingFrom: "En baisse · {{rate}} au départ",
    rising: "Plutôt en hausse",
    risingFrom: "En hausse · {{rate}} au départ",
    flat: "Stable",
    baseline: "Votre point de départ",
    undecided: "Trop tôt pour le dire",
    missingCount_one: "Encore une prise et la tendance se dessinera.",
    missingCount_other: "Encore {{count}} prises et la tendance se dessinera.",
    risingAdvice:
      "C’est fréquent sur un nouveau sujet. Essayez la même réponse deux fois de suite.",
    scope: {
      en: "D’après vos prises en anglais, sensibilité {{sensitivity}}.",
      fr: "D’après vos prises en français, sensibilité {{sensitivity}}.",
    },
    unavailable: {
      en: "Parlez anglais pendant au moins 10 secondes pour lancer votre courbe.",
      fr: "Parlez français pendant au moins 10 secondes pour lancer votre courbe.",
    },
    chartSummary:
      "Courbe des hésitations par minute sur {{sessionCount}} prises : {{firstRate}} au départ, {{latestRate}} à la dernière, {{lowestRate}} au mieux.",
  },
  homeCard: {
    default: "Réécoutez-vous et suivez vos progrès",
    latest: "Dernière prise : {{rate}} par minute",
    falling: "En baisse, à {{rate}} par minute",
    rising: "En hausse, à {{rate}} par minute",
  },
};
