import type { Language } from "./language";

export type TopicCategory = "interview" | "pitch" | "story";

export type TestTopic = { category: TopicCategory } & Record<Language, string>;

/** Categories alternate, so that the next topic is always of another kind. */
export const TEST_TOPICS: readonly TestTopic[] = [
  {
    category: "interview",
    en: "Tell me about yourself and what brought you here.",
    fr: "Parlez-moi de vous et de ce qui vous amène ici.",
  },
  {
    category: "pitch",
    en: "Sell me the object closest to your left hand.",
    fr: "Vendez-moi l’objet le plus proche de votre main gauche.",
  },
  {
    category: "story",
    en: "Describe a trip that didn’t go as planned.",
    fr: "Racontez un voyage qui ne s’est pas passé comme prévu.",
  },
  {
    category: "interview",
    en: "What piece of work are you proudest of, and why?",
    fr: "Quelle est votre plus belle réussite, et pourquoi ?",
  },
  {
    category: "pitch",
    en: "Convince a friend to spend a weekend in your town.",
    fr: "Convainquez un ami de passer un week-end dans votre ville.",
  },
  {
    category: "story",
    en: "Tell the story of the best meal you ever had.",
    fr: "Racontez le meilleur repas de votre vie.",
  },
  {
    category: "interview",
    en: "Describe a mistake you made and what it taught you.",
    fr: "Parlez d’une de vos erreurs et de ce qu’elle vous a appris.",
  },
  {
    category: "pitch",
    en: "Pitch an app that you wish existed.",
    fr: "Présentez l’application qui manque à votre téléphone.",
  },
  {
    category: "story",
    en: "How did you meet one of your closest friends?",
    fr: "Comment est née l’une de vos plus belles amitiés ?",
  },
  {
    category: "interview",
    en: "Where would you like to be in five years?",
    fr: "Où vous voyez-vous dans cinq ans ?",
  },
  {
    category: "pitch",
    en: "Make the case for a four-day week, or against it.",
    fr: "Plaidez pour ou contre la semaine de quatre jours.",
  },
  {
    category: "story",
    en: "Take me on a tour of the place where you grew up.",
    fr: "Faites-moi visiter l’endroit où vous avez grandi.",
  },
  {
    category: "interview",
    en: "Tell me about a disagreement and how you settled it.",
    fr: "Racontez un désaccord et la façon dont vous l’avez réglé.",
  },
  {
    category: "pitch",
    en: "Get me to watch your favorite movie, with no spoilers.",
    fr: "Donnez-moi envie de voir votre film préféré, sans en dévoiler la fin.",
  },
  {
    category: "story",
    en: "Talk about a teacher you still remember.",
    fr: "Parlez d’un professeur dont vous vous souvenez encore.",
  },
  {
    category: "interview",
    en: "Why are you the right person for your dream job?",
    fr: "Pourquoi vous confier le poste de vos rêves ?",
  },
  {
    category: "pitch",
    en: "You have one minute with your boss. Ask for a raise.",
    fr: "Vous avez une minute pour demander une augmentation.",
  },
  {
    category: "story",
    en: "Describe your first day at a new job or school.",
    fr: "Racontez un premier jour, au travail ou à l’école.",
  },
  {
    category: "interview",
    en: "Walk me through a hard decision you had to make.",
    fr: "Expliquez comment vous avez pris une décision difficile.",
  },
  {
    category: "pitch",
    en: "Explain what you do all day to a ten-year-old.",
    fr: "Expliquez ce que vous faites de vos journées à un enfant de dix ans.",
  },
  {
    category: "story",
    en: "Tell me about a time you changed your mind.",
    fr: "Racontez une fois où vous avez changé d’avis.",
  },
  {
    category: "interview",
    en: "What do people come to you for help with?",
    fr: "Pour quoi vient-on vous demander de l’aide ?",
  },
  {
    category: "pitch",
    en: "Ask an investor to back the shop your street needs.",
    fr: "Présentez à un investisseur le commerce qui manque à votre rue.",
  },
  {
    category: "story",
    en: "Describe your perfect day, from morning to night.",
    fr: "Décrivez votre journée idéale, du matin au soir.",
  },
];

/** Accepts any non-negative `index`: the list repeats. */
export const getTestTopic = (index: number): TestTopic => TEST_TOPICS[index % TEST_TOPICS.length];
