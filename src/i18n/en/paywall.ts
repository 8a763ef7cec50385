export const paywall = {
  quota: {
    minutesLeft: "{{minutes}} min left",
    secondsLeft: "{{seconds}} s left",
    noneLeft: "No time left",
    thisWeek: "this week",
    resetDay: "Your {{minutes}} free minutes return on Monday, {{date}}.",
  },
  title: "Practice without limits",
  reasons: {
    analysis: "You’ve used your {{total}} free AI analyses.",
    liveCoach: "You’ve used your {{total}} free talks with the live coach.",
  },
  benefits: {
    listening: "Unlimited listening",
    analysis: "An AI analysis of every take",
    liveCoach: "The live coach in every talk",
  },
  plans: "Plans",
  products: {
    yearly: {
      name: "Yearly",
      detail: "{{monthlyPrice}} a month",
      price: "{{price}} a year",
      renewal: "Renews each year until you cancel in your store account.",
    },
    monthly: {
      name: "Monthly",
      detail: "Cancel any time",
      price: "{{price}} a month",
      renewal: "Renews each month until you cancel in your store account.",
    },
    lifetime: {
      name: "Lifetime",
      detail: "Pay once",
      price: "{{price}} once",
      renewal: "One payment. Nothing to renew or cancel.",
    },
  },
  detailWithSavings: "{{detail}} · save\u00A0{{percent}}%",
  continue: "Continue · {{price}}",
  loadingPrices: "Loading prices…",
  purchasing: "Waiting for the store…",
  cancelled: "Purchase cancelled. You weren’t charged.",
  restore: "Restore",
  acknowledge: "Got it",
  outcomes: {
    restored: {
      title: "Purchase restored",
      message: "Uhno Pro is active on this phone. Practice as much as you like.",
    },
    "nothing-to-restore": {
      title: "Nothing to restore",
      message:
        "This store account has no active Uhno purchase. If you paid with another account, sign in to it on this phone and try again.",
    },
    "restore-failed": {
      title: "Your purchases couldn’t be restored",
      message:
        "Your plan hasn’t changed. Check that you’re signed in to your store account, then try again.",
    },
    "purchase-failed": {
      title: "The purchase didn’t go through",
      message:
        "Check the payment method in your store account, then try again. If you see a charge, tap Restore.",
    },
    "store-unavailable": {
      title: "Store unavailable",
      message: "Your plan hasn’t changed. Check your connection, or try again later.",
    },
  },
  paid: {
    title: "You have Uhno Pro",
    planName: "Uhno Pro · {{name}}",
    lifetime: "Yours for good. Nothing to renew or cancel.",
    subscription: "Paid until {{date}}. It renews then, unless you cancel in your store account.",
  },
  privacy: "Privacy",
  terms: {
    link: "Terms",
    title: "Terms of purchase",
    payment: {
      title: "You pay the price shown",
      description: "Your store account is charged when you confirm. There is no trial period.",
    },
    renewal: {
      title: "Subscriptions renew by themselves",
      description:
        "Monthly and yearly plans renew unless you cancel at least 24 hours before the period ends. Lifetime is paid once and never expires.",
    },
    cancellation: {
      title: "Cancel in your store account",
      description:
        "Open Subscriptions in the App Store or Google Play. You keep Pro until the period ends. Deleting Uhno doesn’t cancel it.",
    },
    refunds: {
      title: "The store handles refunds",
      description: "Ask for one from your purchase history there.",
    },
    sessions: {
      title: "Your sessions stay yours",
      description: "Back on the free plan, you can still open and play all of them.",
    },
  },
  settings: {
    title: "Plan",
    free: "Free plan",
    freeDetail: "{{minutes}} minutes a week",
    upgrade: "Upgrade",
    restore: "Restore purchases",
  },
};
