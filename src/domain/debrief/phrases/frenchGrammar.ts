import { type Grammar, markLiteral } from "./catalog";

export const FRENCH_GRAMMAR: Grammar = {
  contractions: {
    // Elisions.
    c: "ce",
    d: "de",
    j: "je",
    l: "le",
    m: "me",
    n: "ne",
    qu: "que",
    lorsqu: "lorsque",
    // Spellings without an apostrophe, and spoken forms.
    cest: "ce est",
    cetait: "ce etait",
    nest: "ne est",
    jai: "je ai",
    jen: "je en",
    nen: "ne en",
    jetais: "je etais",
    jespere: "je espere",
    jimagine: "je imagine",
    limpression: "le impression",
    dapres: "de apres",
    dun: "de un",
    dune: "de une",
    quil: "que il",
    quils: "que ils",
    quelle: "que elle",
    quon: "que on",
    chais: "je sais",
    chuis: "je suis",
  },

  // Accents are removed before matching, so "à" equals "a" and "sûr" equals "sur".
  wordClasses: {
    subject: "je tu il elle on nous vous ils elles ce ça cela",
    determiner: `le la les un une des ce cet cette ces mon ma mes ton ta tes son sa ses notre nos
      votre vos leur leurs chaque`,
    conjunction: "et mais ou donc car parce puis alors",
    /** Opens a clause about a habit or a condition, in which "je pense" makes no claim. */
    subordinator: "quand lorsque si",
    question: "comment pourquoi combien quand où quoi qui quel quels",
    linking: `suis es est sommes êtes sont étais était étions étaient été être serai sera serons
      seront serais serait soit semble semblait paraît reste restait devient devenu devenue sens
      sentais senti sentie trouve trouvais`,
    /** Frequent finite forms that `verbEnding` misses. */
    verb: `suis es est sommes êtes sont ai as a avons avez ont vais vas va allons vont faut dois doit devons pouvons voulons
      doivent peux peut peuvent veux veut veulent fais fait font sais sait aura aurai ira faudra pourra
      devra vaut reste manque semble existe agit`,
    verbEnding:
      /^(?!(jamais|delais|francais|anglais|souhait|.*trait|.*fait)$)[a-z]{2,}(ais|ait|aient|rions|iez|erons|eront|erai|ez)$|^(?!camera|opera)[a-z]+era$/,
    pluralVerbEnding: /[^m]ent$/,
    infinitive:
      /^(?!(notre|votre|entre|encore|autre|contre|particulier|premier|dernier)$)[a-z]+(er|ir|re)$/,
    clitic: "me te se nous vous le la les lui leur y en",
    adverb: `aussi encore déjà même toujours parfois souvent vraiment alors donc quand tout tous
      juste pas`,
    degree: "vraiment très trop totalement complètement absolument si bien tellement encore",
    /** Adverbs that say how, or how often, someone thinks or believes. */
    manner: `souvent beaucoup toujours aussi notamment surtout également encore parfois constamment
      régulièrement vraiment sincèrement profondément fermement énormément évidemment forcément déjà
      plutôt donc ici bien particulièrement sérieusement immédiatement tellement fort trop assez
      seulement uniquement très plus moins jamais rarement principalement essentiellement`,
    /** Adjectives that a speaker softens. */
    gradable: `bon bonne bons bonnes bien content contente satisfait satisfaite fier fière confiant
      confiante efficace positif positive positifs réussi réussie doué douée organisé organisée
      rigoureux rigoureuse autonome solide solides rapide simple facile difficile compliqué
      compliquée cher chère lent lente long longue stressé stressée nerveux nerveuse timide perdu
      perdue déçu déçue inquiet inquiète flou floue risqué risquée ambitieux ambitieuse optimiste
      intéressant intéressante encourageant encourageants convaincant correct corrects bizarre dur
      dure fort forte fou folle dommage tard tôt juste spécial particulier technique chaotique`,
    digits: /^\d/,
    number: `deux trois quatre cinq six sept huit neuf dix douze quinze vingt trente quarante
      cinquante soixante cent mille`,
  },

  sentenceEndContexts: [
    "un _ peu de|importe|après",
    "un _ peu à peu",
    "en * *? un _ peu",
    "il|elle|on|se peut _ être",
    "pas _ sûr|sûre|vraiment ,",
  ],

  segmentCutContexts: [
    "je|tu|il|on|ils|qui|que|de|des|à|le|la|les|mon|ma|mes|et|mais|ou|si|quand|ne _",
    "<end>|<conjunction>|<subordinator> je ne? pense|crois|trouve|imagine|espère|dirais pas? _",
    "peut être _ *",
    "je trouve|imagine|espère _ que <subject>|<determiner>",
    "pense _ à mes|nos|vos|ses|ma|notre|votre|eux|lui|elle|ça",
    "pense _ à mon ^avis|humble|sens",
    "ça|cela|il|on|qui _ peut être ^-|que",
    "<break>|<conjunction>|que <determiner> * _ peut être ^que",
    "un petit? peu _ de ^plus|toute|même|ailleurs|abord",
    "je ne? suis pas sur _ le|la|les|ce|cette|un|une * <break>",
  ],

  commonRules: [markLiteral("_ -", "^je - _")],
};
