import type { Language } from "@/src/domain/language";

/** In `text`, "[um]" is a hesitation and "[2800]" is a pause of that many milliseconds. */
export type SamplePassage = { wordsPerMinute: number; text: string };

export type SampleScript = { title: string; passages: SamplePassage[] };

export const SAMPLE_SCRIPTS: Record<Language, SampleScript> = {
  en: {
    title: "Tell me about yourself",
    passages: [
      {
        wordsPerMinute: 142,
        text: `So I have spent the last six years in product management, first at a bank and then at
          a start-up, [um] mostly on payments. When our checkout had to be rebuilt, I think I was
          the right person to take it on, because nobody else had [um] talked to the merchants. I
          had visited forty of them that spring, and so I led the migration. [2800]`,
      },
      {
        wordsPerMinute: 152,
        text: `[uh] We were a team of five, with one designer and a deadline in September. I cut the
          plan down to the three things that merchants asked for most: faster refunds, clear fees
          and a sign-up form that fits on one page. [um] In the first month we kind of doubled
          sign-ups. Support calls fell by a third, and the finance team closed its books two days
          earlier. Not everything worked. Our first pricing page confused people, so we took it
          down, called twenty customers and wrote up what we learned. [2100]`,
      },
      {
        wordsPerMinute: 146,
        text: `[um] That document changed how the company plans its work. Every project now starts
          with five customer calls, and the engineers join them. I think that habit is the result I
          am proudest of, because it outlasted the project. Two other teams have since adopted
          it, and new colleagues now hear a customer in their first week.`,
      },
      {
        wordsPerMinute: 192,
        text: `[uh] After that I took over the mobile app as well, and we shipped a new version
          every two weeks, opened in three more countries, hired four people and moved all of our
          reporting to a system that the whole team could use without asking anyone for help. It was
          a busy year, and we reached the annual target before the start of the next quarter. [1700]`,
      },
      {
        wordsPerMinute: 156,
        text: `[um] Now I want to work on a product that small businesses open every morning. Maybe
          that is why this role caught my eye: you have the customers I know best, and the problem I
          most enjoy solving. I would spend my first month listening to them, and by the third I
          would expect to ship something that they asked for. I would love to do that here.`,
      },
    ],
  },
  fr: {
    title: "Parlez-moi de vous",
    passages: [
      {
        wordsPerMinute: 148,
        text: `Alors, j’ai passé les six dernières années dans le produit, d’abord dans une banque
          puis dans une jeune entreprise, [euh] surtout sur les paiements. Quand il a fallu refaire
          notre parcours d’achat, je pense que j’étais la bonne personne, parce que personne d’autre
          n’avait [euh] parlé aux commerçants. J’en avais rencontré quarante au printemps, et j’ai
          donc dirigé la migration. [2800]`,
      },
      {
        wordsPerMinute: 158,
        text: `[euh] Nous étions une équipe de cinq, avec une échéance en septembre. J’ai ramené le
          plan aux trois demandes les plus fréquentes, à savoir des remboursements rapides, des
          frais clairs et une inscription sur une seule page. [euh] Le premier mois, nous avons en
          quelque sorte doublé les inscriptions. Les appels ont baissé d’un tiers, et la
          comptabilité a gagné deux jours sur la clôture. Tout n’a pas marché. Notre première page
          de tarifs déroutait les gens, alors nous avons appelé vingt clients et noté ce que nous
          avions appris. [2100]`,
      },
      {
        wordsPerMinute: 150,
        text: `[euh] Ce document a changé la façon dont l’entreprise prépare son travail. Chaque
          projet commence désormais par cinq appels à des clients, et les ingénieurs y participent.
          Je pense que cette habitude est ma plus belle réussite, car elle a survécu au projet.
          Deux autres équipes l’ont adoptée depuis, et nos nouveaux collègues écoutent un client dès
          leur première semaine, avant même d’ouvrir un seul tableau de bord.`,
      },
      {
        wordsPerMinute: 202,
        text: `[euh] Ensuite j’ai aussi repris l’application mobile, et nous avons sorti une version
          toutes les deux semaines, ouvert dans trois pays de plus, recruté quatre personnes et mis
          tous nos chiffres dans un outil que toute l’équipe sait utiliser sans demander de l’aide.
          L’année a été chargée, et nous avons atteint notre objectif avant le début du trimestre
          suivant. [1700]`,
      },
      {
        wordsPerMinute: 160,
        text: `[euh] Aujourd’hui, je veux travailler sur un produit que les petites entreprises
          ouvrent chaque matin. C’est peut-être pour cela que ce poste m’attire. Vous avez les
          clients que je connais le mieux, et le problème que je préfère résoudre. Je passerais mon
          premier mois à les écouter, et dès le troisième nous aurions livré une chose qu’ils
          attendent. C’est ce que je sais faire, et c’est avec votre équipe que je veux le faire dès
          cette année, si vous m’en donnez l’occasion.`,
      },
    ],
  },
};
