import type { paywall as english } from "@/src/i18n/en/paywall";
import type { Translation } from "@/src/i18n/translation";

export const paywall: Translation<typeof english> = {
  quota: {
    minutesLeft: "Encore {{minutes}}\u00A0min",
    secondsLeft: "Encore {{seconds}}\u00A0s",
    noneLeft: "Temps épuisé",
    thisWeek: "cette semaine",
    resetDay: "Lundi {{date}}, vous retrouverez vos {{minutes}}\u00A0min\u00A0gratuites.",
  },
  title: "Répétez sans limite",
  reasons: {
    analysis: "Vous avez utilisé vos {{total}}\u00A0analyses IA gratuites.",
    liveCoach: "Vous avez utilisé vos {{total}}\u00A0prises gratuites avec le coach en direct.",
  },
  benefits: {
    listening: "Un temps d’écoute illimité",
    analysis: "Une analyse IA de chaque prise",
    liveCoach: "Le coach en direct à volonté",
  },
  plans: "Formules",
  products: {
    yearly: {
      name: "Annuel",
      detail: "{{monthlyPrice}} par mois",
      price: "{{price}} par an",
      renewal: "Renouvelé chaque année, sauf résiliation dans les abonnements du téléphone.",
    },
    monthly: {
      name: "Mensuel",
      detail: "Sans engagement",
      price: "{{price}} par mois",
      renewal: "Renouvelé chaque mois, sauf résiliation dans les abonnements du téléphone.",
    },
    lifetime: {
      name: "À vie",
      detail: "Un seul paiement",
      price: "{{price}} en une fois",
      renewal: "Un seul paiement, sans abonnement. Vous n’aurez rien à renouveler ni à résilier.",
    },
  },
  detailWithSavings: "{{detail}} · −{{percent}}\u00A0%",
  continue: "Continuer · {{price}}",
  loadingPrices: "Chargement des prix…",
  purchasing: "En attente de la boutique…",
  cancelled: "Achat annulé. Rien n’a été débité.",
  restore: "Restaurer",
  acknowledge: "Compris",
  outcomes: {
    restored: {
      title: "Achat restauré",
      message: "Uhno Pro est actif sur ce téléphone. Répétez autant que vous voulez.",
    },
    "nothing-to-restore": {
      title: "Rien à restaurer",
      message:
        "Ce compte n’a aucun achat Uhno actif. Si vous avez payé avec un autre compte, connectez-le sur ce téléphone et réessayez.",
    },
    "restore-failed": {
      title: "Vos achats n’ont pas pu être restaurés",
      message:
        "Votre formule n’a pas changé. Connectez-vous à la boutique de votre téléphone, puis réessayez.",
    },
    "purchase-failed": {
      title: "L’achat n’a pas abouti",
      message:
        "Vérifiez le moyen de paiement de votre compte, puis réessayez. Si vous voyez un débit, touchez Restaurer.",
    },
    "store-unavailable": {
      title: "Boutique indisponible",
      message: "Votre formule n’a pas changé. Vérifiez votre connexion ou réessayez plus tard.",
    },
  },
  paid: {
    title: "Vous avez Uhno\u00A0Pro",
    planName: "Uhno Pro · {{name}}",
    lifetime: "À vous pour toujours. Rien à renouveler ni à résilier.",
    subscription:
      "Payé jusqu’au {{date}}, puis renouvelé, sauf résiliation dans les abonnements du téléphone.",
  },
  privacy: "Confidentialité",
  terms: {
    link: "Conditions",
    title: "Conditions d’achat",
    payment: {
      title: "Vous payez le prix affiché",
      description: "Votre compte est débité à la confirmation. Il n’y a pas de période d’essai.",
    },
    renewal: {
      title: "Les abonnements se renouvellent",
      description:
        "Les formules mensuelle et annuelle sont reconduites, sauf résiliation au moins 24\u00A0heures avant l’échéance. La formule à vie se paie une fois et n’expire jamais.",
    },
    cancellation: {
      title: "Résiliez depuis votre compte",
      description:
        "Ouvrez Abonnements dans l’App Store ou Google Play. Vous gardez Pro jusqu’à l’échéance. Supprimer Uhno ne résilie rien.",
    },
    refunds: {
      title: "La boutique gère les remboursements",
      description: "Faites la demande depuis votre historique d’achats.",
    },
    sessions: {
      title: "Vos séances restent à vous",
      description:
        "De retour à la formule gratuite, vous pouvez toujours les ouvrir et les écouter.",
    },
  },
  settings: {
    title: "Formule",
    free: "Formule gratuite",
    freeDetail: "{{minutes}}\u00A0min par semaine",
    upgrade: "Passer à Pro",
    restore: "Restaurer les achats",
  },
};
