import type { liveSession as english } from "@/src/i18n/en/liveSession";
import type { Translation } from "@/src/i18n/translation";

export const liveSession: Translation<typeof english> = {
  status: {
    starting: "Préparation",
    listening: "À l’écoute",
    paused: "En pause",
    saving: "Sauvegarde",
    stopped: "À l’arrêt",
  },
  timeElapsed: "Durée enregistrée\u00A0: {{time}}",
  timeRemaining: "Temps restant\u00A0: {{time}}",
  hesitationUnit_one: "hésitation",
  hesitationUnit_other: "hésitations",
  rate: "{{rate}} par minute",
  ratePending: "Taux affiché après 10\u00A0s",
  starting: "Un instant…",
  levelMeter: "Niveau du micro",
  tooQuiet: "Parlez plus fort ou plus près.",
  lowQuota: "Encore {{time}} d’écoute gratuite",
  topic: "Votre sujet",
  pause: "Pause",
  stop: "Terminer",
  feedback: {
    beep: { label: "Bip", hint: "Passe au vibreur" },
    vibrate: { label: "Vibreur", hint: "Passe au bip" },
  },
  actions: {
    resume: "Reprendre",
    retryStart: "Réessayer",
    retrySave: "Réessayer",
    showResult: "Voir le résultat",
  },
  paused: {
    user: { title: "Reprenez votre souffle", message: "Le micro est coupé et le chrono arrêté." },
    interruption: {
      title: "L’écoute a été interrompue",
      message: "Tout ce que vous avez dit est conservé.",
    },
    "microphone-denied": {
      title: "L’accès au micro est coupé",
      message: "Autorisez-le dans les réglages, ou touchez Terminer pour garder cette prise.",
    },
    "microphone-unavailable": {
      title: "Le micro est encore occupé",
      message: "Raccrochez ou fermez l’app qui l’utilise. Tout ce que vous avez dit est conservé.",
    },
  },
  startFailed: {
    "microphone-denied": {
      title: "Uhno a besoin du micro",
      message: "Autorisez-le dans les réglages. Votre voix ne quitte jamais ce téléphone.",
    },
    "microphone-unavailable": {
      title: "Le micro n’a pas démarré",
      message: "Un appel ou une autre app l’utilise peut-être. Libérez-le, puis réessayez.",
    },
    model: {
      title: "Le détecteur n’a pas démarré",
      message:
        "Si cela se répète, relancez Uhno ou mettez l’app à jour. Vos séances sont intactes.",
    },
    storage: {
      title: "Stockage plein ou inaccessible",
      message:
        "Libérez de l’espace ou supprimez d’anciennes séances. Une minute occupe environ 2\u00A0Mo.",
    },
  },
  saveFailed: {
    title: "La sauvegarde n’a pas abouti",
    message: "L’audio est intact. Libérez de l’espace, puis réessayez ou relancez Uhno.",
  },
  ended: {
    quota: {
      title: "Votre temps gratuit est écoulé",
      message: "Votre prise est enregistrée. Les minutes gratuites reviennent lundi.",
    },
    "duration-limit": {
      title: "Limite de 2\u00A0heures atteinte",
      message: "Votre prise est enregistrée. Vous pouvez en lancer une autre tout de suite.",
    },
    "storage-failure": {
      title: "Stockage plein ou inaccessible",
      message: "Votre prise est enregistrée jusqu’ici. Libérez de l’espace avant la suivante.",
    },
    "microphone-failure": {
      title: "Le micro s’est arrêté",
      message: "Votre prise est enregistrée jusqu’ici. Vérifiez qu’Uhno a toujours accès au micro.",
    },
    "model-failure": {
      title: "Le détecteur s’est arrêté",
      message: "Votre prise est enregistrée jusqu’ici. Si cela se répète, relancez Uhno.",
    },
  },
  leave: {
    label: "Quitter",
    title: "Terminer cette prise\u00A0?",
    message: "Enregistrez-la pour voir son bilan.",
    testTitle: "Arrêter le test\u00A0?",
    testMessage: "Il faut aller au bout des 60\u00A0secondes pour obtenir un score.",
    save: "Terminer et enregistrer",
    resume: "Continuer",
    discard: "Supprimer cette prise",
  },
  defaultTitle: {
    morning: "Entraînement du matin",
    afternoon: "Entraînement de l’après-midi",
    evening: "Entraînement du soir",
    test: "Test de 60\u00A0secondes",
  },
};
