import type { test as english } from "@/src/i18n/en/test";
import type { Translation } from "@/src/i18n/translation";

export const test: Translation<typeof english> = {
  title: "Test de 60 secondes",
  intro: {
    categories: { interview: "Entretien", pitch: "Pitch", story: "Récit" },
    anotherTopic: "Autre sujet",
    talkTitle: { en: "Parlez une minute en anglais", fr: "Parlez une minute en français" },
    talkDescription: "De ce sujet, ou de ce que vous voulez.",
    scoreTitle: "Partez avec {{maxScore}} points",
    scoreDescription: "Chaque hésitation en coûte {{penalty}}. Les pauses, rien.",
    freeTitle: "Toujours gratuit",
    freeDescription: "Vos minutes de la semaine restent intactes.",
    start: "Lancer le test",
  },
  result: {
    outOf: "sur {{maxScore}}",
    newBest: "Nouveau record",
    verdicts: {
      flawless: "Un sans-faute",
      polished: "Très fluide",
      natural: "Bien naturel",
      noticeable: "En bonne voie",
      frequent: "Un point de départ",
    },
    noHesitations: "Une minute entière sans hésiter",
    penalty_one: "{{count}} hésitation, {{penalty}} points",
    penalty_other: "{{count}} hésitations, {{penalty}} points chacune",
    rankings: {
      first: "Votre record à ce jour",
      newBest: "Ancien record : {{bestScore}}",
      equalsBest: "Record égalé",
      belowBest: "Votre record : {{bestScore}}",
    },
    listen: "Écouter cette prise",
    share: "Partager mon score",
    shareText:
      "J’ai obtenu {{score}}/{{maxScore}} au test de 60 secondes d’Uhno. Et vous, tiendrez-vous une minute sans « euh » ?",
    shareFailure: "Le partage ne s’est pas ouvert. Réessayez.",
    seeDebrief: "Voir le bilan",
    tryAgain: "Recommencer",
  },
  unscored: {
    seconds: "{{seconds}} s",
    noScore: "Pas de score cette fois",
    stoppedEarly: {
      title: "Arrêté trop tôt",
      caption: "sur {{seconds}} s",
      message:
        "Il faut la minute entière pour un score. Parlez jusqu’à la fin du compte à rebours.",
    },
    tooLittleSpeech: {
      title: "Temps de parole trop court",
      caption: "de parole",
      message: "Parlez au moins {{seconds}} secondes, assez près du téléphone.",
    },
    failures: {
      "storage-failure":
        "Le stockage est plein ou inaccessible. Libérez de l’espace, puis recommencez.",
      "microphone-failure":
        "Le micro s’est coupé avant la fin de la minute. Vérifiez qu’aucune autre app ne l’utilise.",
      "model-failure":
        "La détection s’est arrêtée avant la fin de la minute. Ce que vous avez dit est enregistré.",
    },
  },
  loadFailure: { title: "Impossible d’ouvrir ce résultat", message: "Rien n’a été effacé." },
  deleted: { title: "Ce test a été supprimé", message: "Une minute suffit pour en refaire un." },
};
