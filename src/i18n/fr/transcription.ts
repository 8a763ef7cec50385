import type { transcription as english } from "@/src/i18n/en/transcription";
import type { Translation } from "@/src/i18n/translation";

export const transcription: Translation<typeof english> = {
  transcribe: "Transcrire maintenant",
  retryFailure: "Le dernier essai a échoué.",
  partial: {
    title: "La transcription est partielle",
    message: "Le débit et les formules prudentes portent sur les {{percent}} % transcrits.",
  },
  missing: {
    title: "Cette prise n’est pas transcrite",
    message:
      "Le débit et les formules prudentes nécessitent une transcription. Elle se fait sur votre téléphone, à partir de l’enregistrement.",
  },
  empty: {
    title: "Aucun mot n’a été reconnu",
    message:
      "Le débit et les formules prudentes en dépendent. Parlez plus près du téléphone, dans la langue choisie à l’accueil.",
  },

  languageName: { en: "l’anglais", fr: "le français" },
  requestFailure: "Cela n’a pas fonctionné. Veuillez réessayer.",
  downloadFailure: "Le téléchargement n’a pas abouti. Vérifiez votre connexion, puis réessayez.",
  "permission-undetermined": {
    title: "Autorisez le micro",
    message:
      "Le débit et les formules prudentes nécessitent une transcription. Pour la faire, votre téléphone exige l’accès au micro. L’audio n’en sort jamais.",
    action: "Autoriser",
  },
  "permission-denied": {
    title: "Accès au micro désactivé",
    message:
      "Le débit et les formules prudentes nécessitent une transcription. Pour la faire, votre téléphone exige l’accès au micro. Activez-le pour Uhno dans les réglages.",
  },
  "language-not-installed": {
    title: "Téléchargez {{language}}",
    message:
      "Le débit et les formules prudentes nécessitent le module vocal du téléphone pour {{language}}. Une fois téléchargé, tout fonctionne hors ligne.",
    action: "Télécharger",
  },
  downloading: {
    title: "Téléchargement en cours…",
    message:
      "Le téléphone peut attendre le Wi-Fi. Continuez à vous entraîner : vous transcrirez vos prises plus tard.",
    action: "Relancer",
  },
  "service-disabled": {
    title: "Activez Dictée",
    message:
      "La transcription en a besoin. Dans Réglages, ouvrez Général, puis Clavier, et activez Dictée avec {{language}} parmi ses langues.",
  },
  unsupported: {
    title: "Pas de transcription sur ce téléphone",
    message:
      "Il ne transcrit pas {{language}} hors ligne, et Uhno n’envoie jamais votre audio. Une mise à jour du système peut y remédier. Les hésitations et les pauses restent détectées.",
  },
};
