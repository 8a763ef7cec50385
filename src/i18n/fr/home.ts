import type { home as english } from "@/src/i18n/en/home";
import type { Translation } from "@/src/i18n/translation";

export const home: Translation<typeof english> = {
  settings: "Réglages",
  start: "Démarrer",
  startHint: "Lance l’écoute et l’enregistrement d’une prise",
  greeting: {
    firstUse: "Démarrez et glissez un « {{filler}} », pour voir.",
    ready: "Posez-moi sur la table et lancez-vous.",
    quotaReached: "Minutes épuisées ? Le test reste gratuit.",
    microphoneDenied: "Je ne vous entends pas pour l’instant.",
  },
  recovered: {
    title: "Prise récupérée",
    message: "Uhno s’est fermé après {{duration}}.",
    open: "Voir le bilan",
    dismiss: "Ignorer",
  },
  test: {
    title: "Test de 60 secondes",
    withoutScore: "Toujours gratuit · évaluez-vous",
    withScore: "Toujours gratuit · record : {{score}}",
  },
};
