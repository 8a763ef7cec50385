import type { onboarding as english } from "@/src/i18n/en/onboarding";
import type { Translation } from "@/src/i18n/translation";

export const onboarding: Translation<typeof english> = {
  progress: "Étape {{stepNumber}} sur {{stepCount}}",
  continue: "Continuer",
  privacy: {
    exampleBefore: "J’ai,",
    exampleFiller: "euh",
    exampleAfter: "une idée",
    title: "Chassez les « euh » avant le jour J",
    subtitle: "Répétez à voix haute.\nJe bipe dès que vous hésitez.",
    audioTitle: "Votre voix reste sur ce téléphone",
    audioDescription: "Elle n’est envoyée nulle part.",
    offlineTitle: "Fonctionne hors ligne",
    offlineDescription: "Toute l’écoute se fait ici même.",
    accountTitle: "Ni compte, ni pistage",
    accountDescription: "Ouvrez l’app et parlez, c’est tout.",
  },
  language: {
    title: "Dans quelle langue répétez-vous ?",
    subtitle: "Vous pouvez en changer avant chaque prise.",
  },
  microphone: {
    title: "J’ai besoin de votre micro",
    subtitle: "C’est ainsi que j’entends vos hésitations. Le téléphone va demander votre accord.",
    controlTitle: "Seulement à votre demande",
    controlDescription: "Il se coupe dès que vous arrêtez ou quittez l’app.",
    replayTitle: "Enregistré rien que pour vous",
    replayDescription: "Réécoutez ou supprimez une prise quand vous voulez.",
    skip: "Découvrir l’app d’abord",
  },
  denied: {
    title: "Je ne vous entends pas encore",
    subtitle: "Le micro est désactivé pour Uhno. Activez-le maintenant ou plus tard.",
    settingsTitle: "Ouvrez les réglages",
    settingsDescription: "Le bouton ci-dessous mène à la page d’Uhno.",
    allowTitle: "Autorisez le micro",
    allowDescription: "Puis revenez ici pour continuer.",
  },
  ready: {
    title: "Je suis tout ouïe",
    subtitle: "Parlez une minute et obtenez votre premier score. C’est gratuit, à volonté.",
    microphoneOn: "Micro autorisé",
    placementTitle: "Posez le téléphone sur la table",
    placementDescription: "À portée de main, c’est l’idéal.",
    volumeTitle: "Montez le volume",
    volumeDescription: "Ou choisissez la vibration dans les réglages.",
    startTest: "Faire le test de 60 secondes",
    skipTest: "Plus tard",
  },
};
