import type { settings as english } from "@/src/i18n/en/settings";
import type { Translation } from "@/src/i18n/translation";

export const settings: Translation<typeof english> = {
  title: "Réglages",
  detection: {
    title: "Détection",
    feedback: "Signal",
    feedbackModes: { beep: "Bip", vibrate: "Vibration" },
    sampleFailure: "Impossible d’émettre le signal.",
    language: "Langue",
    sensitivity: "Sensibilité",
    fewerFalseBeeps: "Moins de faux bips",
    fewerMisses: "Moins d’oublis",
    sensitivityChanged:
      "Votre dernière prise était à {{sensitivity}}. Le record et les progrès ne comparent que des prises de même sensibilité.",
    accuracy:
      "La plupart des hésitations sont repérées en 0,2 s environ. Les plus brèves peuvent passer inaperçues, et un son proche peut déclencher un faux bip.",
  },
  trial: {
    title: "Essayer avec votre voix",
    description:
      "Parlez {{seconds}} secondes en glissant un ou deux « {{filler}} ». Rien n’est enregistré.",
    starting: "Préparation…",
    listening: "À l’écoute · encore {{seconds}} s",
    hesitations_one: "hésitation",
    hesitations_other: "hésitations",
    advice: "Un oubli ? Glissez à droite. Un faux bip ? Glissez à gauche.",
    failure:
      "Uhno n’a pas pu vous écouter. Vérifiez qu’aucun appel ni aucune autre app n’utilise le micro.",
    start: "Lancer l’essai",
    stop: "Arrêter",
    tryAgain: "Recommencer",
  },
  storage: {
    title: "Stockage",
    used: "Espace utilisé",
    megabytes: "{{size}} Mo",
    gigabytes: "{{size}} Go",
    sessions_zero: "Aucune séance",
    sessions_one: "{{count, number}} séance",
    sessions_other: "{{count, number}} séances",
    loadFailure: "Mesure impossible",
    deleteAll: "Supprimer toutes les séances",
    confirmTitle: "Supprimer toutes les séances ?",
    confirmDescription:
      "Tous les enregistrements, transcriptions, bilans et scores seront effacés de ce téléphone. C’est définitif.",
    confirm: "Tout supprimer",
    deleteFailure: "Tout n’a pas pu être supprimé. Réessayez.",
  },
  about: {
    rate: "Noter l’app",
    rateFailure: "La boutique ne s’est pas ouverte. Réessayez plus tard.",
    version: "Version {{version}}",
  },
  privacy: {
    title: "Confidentialité",
    headline: "Votre voix ne quitte jamais ce téléphone",
    summary: "Uhno n’a ni compte, ni publicité, ni mesure d’audience.",
    onPhone: "Reste sur votre téléphone",
    audio: {
      title: "Votre voix",
      description:
        "Les hésitations sont détectées sur le téléphone, avec ou sans Internet. Le micro n’est ouvert que pendant une prise ou un essai.",
    },
    transcript: {
      title: "La reconnaissance vocale",
      description:
        "Votre téléphone écrit lui-même la transcription. S’il ne sait pas le faire hors ligne, il n’y en a pas.",
    },
    sessions: {
      title: "Vos séances",
      description:
        "Elles sont exclues des sauvegardes en ligne et ne vous suivent donc pas sur un nouveau téléphone.",
    },
    withConsent: "Ne part que si vous le décidez",
    analysis: {
      title: "L’analyse par IA",
      description:
        "Avec votre accord, le texte d’une prise est envoyé à une IA tierce quand vous demandez une analyse. Jamais le son.",
    },
    liveCoach: {
      title: "Le coach en direct",
      description:
        "Si vous l’activez, le texte de vos 30 dernières secondes est envoyé à la même IA pendant que vous parlez.",
    },
    sharing: {
      title: "Un score partagé",
      description:
        "Le message contient votre score et un lien vers l’app, mais rien de ce que vous avez dit.",
    },
    control: "Vous gardez la main",
    revoke: {
      title: "Retirer votre accord",
      description:
        "Retirez-le ou désactivez le coach IA dans les réglages, et plus rien n’est envoyé.",
    },
    deletion: {
      title: "Supprimer pour de bon",
      description:
        "Supprimer une séance efface son enregistrement, sa transcription et ses résultats. Désinstaller l’app les efface toutes.",
    },
  },
  licenses: {
    title: "Licences",
    introduction: "Uhno repose sur le travail que d’autres ont partagé. Merci à toutes et à tous.",
    datasets: "Voix et sons",
    datasetsFooter:
      "Des extraits de ces enregistrements, rééchantillonnés et compressés, ont servi à entraîner ou à évaluer les modèles de détection. L’app n’en contient aucun.",
    fonts: "Polices et icônes",
    software: "Logiciels libres",
  },
};
