import { markCautious, markLiteral, OTHERWISE_LITERAL, type PhraseCatalog } from "./catalog";

/** "Quand je ne suis pas sûr, je demande" describes a habit and weakens no claim. */
const HABIT_RULE = markLiteral("^même <subordinator> _", "fois|dès|tant que _");

/** In "je dis ce que je pense", the thought is the topic. */
const TOPIC_RULE = markLiteral(
  "ce que _",
  "à|en qui _",
  "comme|comment|dont|quoi|auquel|auxquels|auxquelles|laquelle|lequel|lesquels|lesquelles _",
  "ainsi|ça que _ <end>",
);

/** A word that can stand between a verb and its clause: "je pense comme vous que". */
const ADVERBIAL = "^<break>|<determiner>|à|au|aux";

/** "Penser" and "croire" are cautious with a clause or an infinitive, and as an aside. */
const OPINION_VERB_RULES = [
  HABIT_RULE,
  TOPIC_RULE,
  markCautious(
    "_ à peu|mon|vrai près|avis|dire",
    "_ au contraire|fond|final que",
    "_ à|en ce stade|moment que",
  ),
  markLiteral(
    "_ <manner>? <manner>? à|au|aux",
    "_ , par|bien|entre exemple|sûr|autres , à|au|aux",
    "_ ce que",
    "_ <manner>? en le|la|les",
    "_ plus|moins|aussi vite|souvent|loin que",
    "_ ,? donc je suis <break>",
    "<end> _ et",
  ),
  markCautious(
    "_ <break>|<subject>|<conjunction>|<number>|<digits>|oui|non|environ",
    "_ bien|aussi <break>",
    `_ ${ADVERBIAL}? ${ADVERBIAL}? ${ADVERBIAL}? que`,
    "_ peut - être",
    "_ <manner>|vite? ne? pas? <clitic>? <clitic>? <infinitive>",
    "<verb>|<verbEnding> _",
  ),
  OTHERWISE_LITERAL,
];

export const FRENCH_PHRASES = {
  // Opinions
  jePense: { patterns: ["je pense", "je ai|aurais tendance à penser"], rules: OPINION_VERB_RULES },
  jeNePensePas: { patterns: ["je ne? pense pas"], rules: OPINION_VERB_RULES },
  jeCrois: { patterns: ["je crois"], rules: OPINION_VERB_RULES },
  jeNeCroisPas: { patterns: ["je ne? crois pas"], rules: OPINION_VERB_RULES },
  jImagine: {
    patterns: ["je imagine"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markLiteral("<determiner> * que _ ^que", "_ ,? et? je conçois|crée|dessine"),
      markCautious("_ <manner>? que", "_ <break>|mais|oui|donc|parce|je|on|il", "_ ce est"),
      OTHERWISE_LITERAL,
    ],
  },
  jeSuppose: { patterns: ["je suppose|présume"], rules: [HABIT_RULE] },
  jeDirais: {
    patterns: ["je dirais", "je aurais tendance à dire", "je ai envie de dire"],
    rules: [
      markCautious("_ à peu près", "_ au moins|maximum|minimum"),
      markLiteral("_ à|au|aux|merci|bonjour", "_ la vérité", "_ non|oui à"),
    ],
  },
  jeTrouve: {
    patterns: ["je trouve"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markCautious(
        "_ <manner>? que",
        ", _ <break>",
        "<gradable> _ <break>",
        "_ ça|cela <degree>|assez? <gradable>",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  jAiLImpression: {
    patterns: [
      "je ai <adverb>|comme? le impression|sentiment",
      "je ai un peu le impression|sentiment",
    ],
    rules: [HABIT_RULE, markLiteral("_ du|des|<digits>")],
  },
  aMonAvis: {
    patterns: ["à mon humble? avis"],
    rules: [
      markLiteral(
        "rangé|rangée|rangés|rallié|ralliée|ralliés|fie|fient|fier|tient|tiennent|tenait pas|<manner>? _",
        "intéresse|intéressent|intéressé|contrairement|contraire|opposé|grâce|quant|suite pas? _",
      ),
    ],
  },
  selonMoi: { patterns: ["selon moi", "de après moi"] },
  aMonSens: {
    patterns: ["à mon sens", "de mon point de vue"],
    rules: [markLiteral("_ de|du|des|critique|pratique", "grâce|appel|part|parlé|parler _")],
  },

  // Doubt
  ilMeSemble: {
    patterns: ["il|ça|cela me semble|semblait|semblerait|paraît", "me semble t il"],
    rules: [HABIT_RULE, markLiteral("comme _ bon")],
  },
  ilSemblerait: {
    patterns: ["il semblerait|semble|paraît", "semble|paraît t? il"],
    rules: [markCautious("_ bien|donc? que", "_ <break>"), OTHERWISE_LITERAL],
  },
  pasSur: [
    {
      patterns: [
        "je ne? en? suis vraiment|même? pas <degree>? sûr|sûre|certain|certaine",
        "je ne? en? suis pas tout à fait sûr|sûre|certain|certaine",
        "je ne? en? suis pas du tout sûr|sûre|certain|certaine",
      ],
      rules: [
        HABIT_RULE,
        markLiteral(
          "_ des|du|de la|gros|grands? sujets|comptes|projets|dossiers|postes|missions|marchés|réseaux",
        ),
        // Anything else follows the preposition: "je ne suis pas sur ce projet", "sur Paris".
        markCautious(
          "_ <break>|<conjunction>|de|du|des|que|si|à|pour|en|je|il|on|ça|moi|non|comment",
          "_ ce est|était",
          "_ là <break>",
          "_ peut -? être",
        ),
        OTHERWISE_LITERAL,
      ],
    },
    {
      patterns: ["pas sûr|sûre|certain|certaine"],
      rules: [markCautious("<break>|mais _ que"), OTHERWISE_LITERAL],
    },
  ],
  jeNeSaisPas: [
    { patterns: ["je ne? sais pas trop|vraiment"], rules: [HABIT_RULE] },
    {
      patterns: ["je ne? sais pas"],
      rules: [
        HABIT_RULE,
        TOPIC_RULE,
        markLiteral("dire|dis|admettre|reconnaître|avouer que|,? _"),
        markCautious(
          "_ <break>|si|exactement|moi|mais|je|peut|<number>|<digits>",
          "_ se il|ils",
          "_ ça me|dépend",
          "_ ce est|était",
        ),
        OTHERWISE_LITERAL,
      ],
    },
  ],
  jePeuxMeTromper: {
    patterns: [
      "je peux|pourrais me tromper",
      "je me trompe peut être",
      "je me trompe sûrement|probablement",
      "peut être que je me trompe",
    ],
    rules: [HABIT_RULE],
  },
  saufErreur: {
    patterns: [
      "si je ne me trompe|abuse pas?",
      "si je me trompe pas",
      "sauf erreur",
      "sauf erreur de ma part",
      "corrigez|arrêtez|dites moi si je me trompe",
      "si je ne? dis pas de bêtise|bêtises",
    ],
  },
  aMaConnaissance: {
    patterns: ["à ma connaissance", "autant que je sache", "pour autant que je sache"],
    rules: [markLiteral("porté|portée|portés|portées|porter|grâce|appel _", "_ de|du|des")],
  },
  siJeMeSouviens: {
    patterns: [
      "si je me souviens|rappelle bien",
      "si ma mémoire est bonne",
      "si mes souvenirs sont bons|exacts",
    ],
  },
  difficileADire: {
    patterns: ["difficile|dur à dire"],
    rules: [markLiteral("_ à|au|aux", "mot|chose|vérité|nom est? _")],
  },

  // Probability
  peutEtre: [
    {
      patterns: ["peut - être"],
      // Recognizers also misspell the verb with a hyphen: "ça peut-être utile".
      rules: [markLiteral("<break>|<conjunction>|que ça|cela|il|on ne? _ ^<break>|pas|que|mais")],
    },
    {
      patterns: ["peut être"],
      // Without its hyphen it is the verb, unless the clause has another verb or no subject.
      rules: [
        markLiteral("ne|qui|ça|cela _ ^<break>", "^- il|elle|on _"),
        markLiteral("ce|<determiner> *? que <subject> *? * _ ^<break>|pas"),
        markCautious(
          "<end> _",
          "<verb>|<verbEnding> <adverb>? _",
          "je|tu|il|on|ils ne? <clitic>? * _",
          "<break>|<conjunction>|que ça|cela ne? <clitic>? ^<break>|aussi|seul _",
          "les|des|ces|mes|nos|vos * <pluralVerbEnding> _",
          "- <subject> _",
          "<end> <conjunction>|oui|non|bon|enfin ,? _",
          "_ <break>|pas|parce|je|on|il",
          "_ * - t|<subject>",
        ),
        markLiteral("<determiner> * _"),
        markCautious("_ que|même|<number>|<digits>"),
        OTHERWISE_LITERAL,
      ],
    },
  ],
  probablement: { patterns: ["probablement|vraisemblablement"] },
  sansDoute: { patterns: ["sans doute"], rules: [markLiteral("_ aucun|possible|ni")] },
  surement: {
    patterns: ["sûrement"],
    rules: [markLiteral("lentement|doucement ,? mais|et _", "<break> _ pas")],
  },
  eventuellement: { patterns: ["éventuellement"] },
  potentiellement: {
    patterns: ["potentiellement|possiblement"],
    rules: [
      markLiteral("_ dangereux|dangereuse|dangereuses|mortel|mortelle|frauduleux|frauduleuses"),
    ],
  },
  apparemment: { patterns: ["apparemment"] },
  aPriori: {
    patterns: ["a priori"],
    rules: [markLiteral("<determiner>|sans|de|aucun|aux|quelques|mauvais|certains _")],
  },
  normalement: {
    patterns: ["normalement"],
    rules: [
      markCautious("<break>|<conjunction>|<linking>|que|devrait|devrais|devrions _", "_ <subject>"),
      OTHERWISE_LITERAL,
    ],
  },
  enPrincipe: {
    patterns: ["en principe|théorie", "théoriquement"],
    rules: [markLiteral("_ de|des|du|actif|comme", "_ et en", "érigé|érigée|posé _")],
  },
  ilSePeut: { patterns: ["il|ça se peut|pourrait", "si ça se trouve"] },

  // Softeners
  unPeu: {
    patterns: ["un tout? petit? peu", "quelque peu"],
    rules: [
      markCautious("manque|manquais|manquait|manquons _"),
      markLiteral(
        "_ de|partout|avant|après",
        "_ plus|moins|trop de",
        "_ plus tard|tôt|loin|haut|bas|sur|en",
        "parler|parle|parlé|parlez|attendre|attendu|dire|raconter|présenter|dormi|voyagé _",
      ),
      markCautious(
        "<linking>|ai|a|avons|ont|avais|avait <adverb>? _",
        "_ <gradable>|trop|comme",
        "connais|aidé|contribué|participé|maîtrise|débrouille|hésite|stresse _",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  plutot: {
    patterns: ["plutôt"],
    rules: [
      markLiteral("ou|mais _", "_ * que"),
      markCautious("_ <gradable>", "_ pas mal", "_ à le aise", "_ de accord"),
      OTHERWISE_LITERAL,
    ],
  },
  plusOuMoins: {
    patterns: ["plus ou moins"],
    rules: [
      markLiteral("de|à _ <number>|<digits>", "_ de", "_ *? *? selon|suivant", "_ * en fonction"),
    ],
  },
  aPeuPres: { patterns: ["à peu près"] },
  enGros: {
    patterns: ["en gros", "grosso modo"],
    rules: [
      markLiteral(
        "vente|ventes|achat|achats|commerce|prix|écrit|affiché _",
        "vend|vends|vendons|vendent|vendre|vendu|achète|achetons|achètent|acheter|acheté *? *? _",
        "_ caractères|plan|volume|volumes|morceaux|titre|titres",
        "_ et|ou au détail",
      ),
    ],
  },
  enQuelqueSorte: { patterns: ["en quelque sorte", "pour ainsi dire"] },
  dUneCertaineManiere: {
    patterns: ["de une certaine manière|façon", "en un sens", "dans un certain sens"],
    rules: [
      markCautious("<break>|<conjunction>|<verb>|<linking>|que _", "_ <subject>"),
      OTHERWISE_LITERAL,
    ],
  },
  dansUneCertaineMesure: { patterns: ["dans une certaine mesure", "jusqu à un certain point"] },
  uneSorteDe: {
    patterns: ["une|un sorte|espèce de"],
    rules: [
      markLiteral("_ oiseau|poisson|plante|arbre|insecte"),
      markCautious("je|ce|on|nous <linking> devenu|devenue? _", "comme|fait|créé|monté _"),
      OTHERWISE_LITERAL,
    ],
  },
  pasVraiment: { patterns: ["je ne? suis|ai|étais|avais pas vraiment"], rules: [HABIT_RULE] },
  onVaDire: {
    patterns: ["on va dire", "si on|je peut|peux|puis dire"],
    rules: [
      TOPIC_RULE,
      markLiteral("_ au|aux|merci|bonjour|non|oui|ce", "_ à ^peu", "_ la vérité"),
    ],
  },
  disons: {
    patterns: ["disons"],
    rules: [markLiteral("nous ne? le|lui|leur|vous|en? _", "_ le <break>|clairement|franchement")],
  },
  entreGuillemets: {
    patterns: ["entre guillemets"],
    rules: [markLiteral("mettre|mets|met|mettez|mis|mise|écrit|cité|placé *? *? _")],
  },
  quelqueChoseCommeCa: {
    patterns: [
      "ou quelque chose comme ça",
      "ou un truc comme ça",
      "ou quelque chose du|de ce? genre",
      "ou un truc du|de ce? genre",
    ],
  },

  // Weak commitments
  jEspere: {
    patterns: ["je le? espère"],
    rules: [
      TOPIC_RULE,
      markLiteral("_ que vous|tu"),
      markCautious("_ que|<break>"),
      OTHERWISE_LITERAL,
    ],
  },
  jeVaisEssayer: {
    patterns: [
      "je vais essayer|tenter|tâcher",
      "on va essayer|tenter|tâcher",
      "nous allons essayer|tenter|tâcher",
      "je essaierai|essayerai|tâcherai",
      "je ferai de mon mieux",
    ],
    rules: [markLiteral("_ <determiner>|ça|autre|plusieurs|<number>")],
  },
  jeMeDemandais: {
    patterns: ["je me demandais|demande"],
    rules: [HABIT_RULE, markCautious("_ juste? si|se"), OTHERWISE_LITERAL],
  },

  // Apologies and disclaimers
  jeVoulaisJuste: { patterns: ["je voulais|voudrais|veux|aimerais juste|simplement|seulement"] },
  jeSuisJuste: {
    patterns: ["je suis|étais juste|seulement", "je ne suis|étais que", "je ne ai fait que"],
    rules: [
      markLiteral("_ un peu", "_ un|une enfant"),
      markCautious(
        "_ un|une|stagiaire|junior|étudiant|étudiante|assistant|assistante|aider|suivre",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  justeUneIdee: {
    patterns: [
      "juste une petite? idée|suggestion|hypothèse",
      "juste mon avis|opinion",
      "ce ne? est que mon|une avis|opinion|idée|suggestion|hypothèse",
    ],
    rules: [markLiteral("pas|plus|avec|avait|avions|avais _")],
  },
  pasExpert: {
    patterns: ["je ne? suis pas vraiment? un|une? expert|experte|spécialiste"],
    rules: [HABIT_RULE],
  },
  questionBete: {
    patterns: [
      "ce est peut être une question|idée bête|idiote|naïve|stupide",
      "ce est peut être bête|idiot|naïf|stupide",
      "ça|cela va|peut vous? paraître|sembler bête|idiot|naïf|stupide",
    ],
  },
  desoleMais: {
    patterns: ["désolé|désolée", "je suis désolé|désolée", "excusez moi"],
    rules: [
      markLiteral("était|étais|est _"),
      markCautious("_ ,? mais|si", "_ de vous? déranger|insister|interrompre"),
      OTHERWISE_LITERAL,
    ],
  },
  pourEtreHonnete: {
    patterns: [
      "pour être très|totalement|parfaitement? honnête|franc|franche",
      "pour être tout à fait honnête|franc|franche",
      "à vrai dire",
    ],
    rules: [markLiteral("_ envers", "_ avec ^vous|toi", "payé|payée|connu|connue|courage _")],
  },
  siCestClair: {
    patterns: [
      "si vous voyez ce que je veux dire",
      "je ne? sais pas si ce|je est|suis|était très? clair|claire",
      "je espère que ce|je est|suis|était clair|claire",
      "je espère que je ai été clair|claire",
    ],
  },
} satisfies PhraseCatalog;
