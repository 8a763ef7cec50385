import type { common as english } from "@/src/i18n/en/common";
import type { Translation } from "@/src/i18n/translation";

export const common: Translation<typeof english> = {
  back: "Retour",
  close: "Fermer",
  cancel: "Annuler",
  done: "OK",
  loading: "Chargement",
  retry: "Réessayer",
  openSettings: "Ouvrir les réglages",
  today: "Aujourd’hui",
  yesterday: "Hier",
  practiceLanguage: "Langue d’entraînement",
  microphoneDenied: {
    title: "Le micro est désactivé",
    message: "Autorisez-le dans les réglages du téléphone. Votre voix reste sur l’appareil.",
  },
  startupFailure: {
    title: "Impossible d’ouvrir vos séances",
    message:
      "Rien n’a été effacé. Si le stockage du téléphone est plein, libérez de l’espace, puis réessayez. Sinon, cherchez une mise à jour d’Uhno.",
  },
  renderFailure: {
    title: "Un problème est survenu",
    message: "Vos séances sont en sécurité sur ce téléphone.",
    action: "Revenir à l’accueil",
  },
  preferenceFailure: {
    title: "Ce réglage n’a pas été enregistré",
    message:
      "Il s’applique jusqu’à la fermeture d’Uhno. Libérez de l’espace sur le téléphone, puis choisissez-le à nouveau.",
  },
};
