import { markCautious, markLiteral, OTHERWISE_LITERAL, type PhraseCatalog } from "./catalog";

/** "When I'm not sure, I ask" describes a habit and weakens no claim. */
const HABIT_RULE = markLiteral("<subordinator> _", "every|each|any time _", "the more _");

/** In "I say what I think", the thought is the topic. */
const TOPIC_RULE = markLiteral("what|whatever|how|way|everything _");

/** A word that is no sign of a clause. A cautious "I think" introduces a clause or ends one. */
const NON_CLAUSE = "^<break>|<subject>|<auxiliary>|<verb>|<regularPast>|it|you|there";

const THINK_RULES = [
  HABIT_RULE,
  TOPIC_RULE,
  markLiteral(
    "<break>|<question>|<conjunction> do _",
    "why _ that|this|so <end>",
    "_ about <number>|<digits> thing|things|questions|problem|different|main|key",
  ),
  markCautious(
    "_ about a? <number>|<digits>",
    "_ about a|an <duration> ^from|ahead",
    "_ of course",
    "_ back then|in",
    "_ ahead|beyond|outside of? <determiner> * ,? <subject>|<determiner>|it|there",
    "_ through <determiner> * ,? we",
    "_ <manner> <subject>|<regularPast>",
    "_ like a <number>|lot|few|couple|<duration>",
    "_ in terms of * *? ,? <subject>|it",
  ),
  markLiteral(
    "_ about|of|through|back|ahead|twice|alike|beyond|outside|<manner>",
    "_ very|more|quite|pretty|so <manner>",
    "_ more|less|most|first|also|much about",
    "_ often|mostly|mainly|daily|sometimes|only about|of",
    "_ nothing of <gerund>|it",
    "_ the world of <object>|<possessive>",
    "_ a? * step|steps|moves|years ahead",
    `_ <preposition> ${NON_CLAUSE} ${NON_CLAUSE}? ${NON_CLAUSE}? ${NON_CLAUSE}? <end>|<subordinator>`,
    "<end>|<conjunction> _ and act|work|plan|speak|write|decide|learn|then",
    "_ a lot|bit|little about|before|<break>",
    "_ a great|good deal about|before|<break>",
    "_ too|so much about|<break>",
    "_ every|all day about",
    "_ all the time",
    "_ out loud",
    "_ out of the box",
    "_ on my feet",
    "_ for|to myself",
    "_ for a living|moment|while",
    "_ long and hard",
    "_ long -? term <end>|and|about|when",
    "_ big|hard|fast|best|better|well|straight|first <end>|<conjunction>|<subordinator>",
    "_ big|hard|fast|best|better ,|about|under|on|in|with|while",
    "_ <determiner>? * through <break>|<conjunction>|<subordinator>|first|<manner>",
    "_ it|this|that|things|them over",
    "_ before <gerund>",
    "_ before i speak|act|answer|talk|write|code|decide|respond|reply|commit",
    "_ like|as a|an|the|<possessive> * *? <end>|<conjunction>|<subordinator>",
    "_ like a|an",
    "_ that|this way <break>|<conjunction>",
    "_ the same way",
    "_ in terms|pictures|images|systems|numbers|code|stories|years|decades|english|french|spanish",
    "_ ,? therefore i am",
  ),
];

const KIND_OF_RULES = [
  markLiteral(
    "_ course|heart",
    "_ all things",
    "_ you|him|her|them to|<break>",
    "very|how|too _",
    "it|that <be> so|really? _ the|your team|company|manager|client|jury to",
    "what|whatever|a|an|the|any|some|every|each|all|no|another|one|<possessive>|<classifier> _",
  ),
  markCautious(
    "_ <regularPast>|<verb> <object>|<determiner>|<particle>|<preposition>|<conjunction>|<break>",
    "_ <regularPast> everything|everyone|things|how|what",
    "_ * me|us|him|them",
    "that|this|which _ <endsInS> the|<possessive>|a|an",
    "_ makes|made sense",
    "_ <gradable> <break>|to|because|but|at|for",
  ),
  markLiteral("this|that|these|those|which _"),
  markCautious(
    "<linking>|<auxiliary>|<subject>|<pronoun>|<object>|<adverb>|<verb>|to|who _",
    "_ <regularPast>|<verb>|<gradable>|a|an|like",
    "_ <baseVerb> <object>|<determiner>|<preposition>|<question>",
    "^a|an <endsInS> _",
  ),
  markLiteral("<determiner>|what *? *? * _", "- * _"),
];

const SOFTENED_ADJECTIVE_RULES = [
  markLiteral("quite|in|for|after _"),
  markCautious(
    "_ too",
    "_ of a|an",
    "_ <gradable> <break>|<conjunction>|<preposition>|<subordinator>|<subject>|<adverb>|that|today",
    "<linking> <adverb>? _ <gradable>|<regularPast>|<adjectiveEnding>",
    "helped|contributed|improved|grew|increased|struggled _ <break>|<conjunction>|with|on|to",
  ),
];

export const ENGLISH_PHRASES = {
  // Opinions
  iThink: {
    patterns: [
      "i personally|just|actually|honestly|really|also|still|do|would? think",
      "i would? like|tend to think",
    ],
    rules: THINK_RULES,
  },
  iDontThink: { patterns: ["i do not really? think"], rules: THINK_RULES },
  iGuess: {
    patterns: [
      "i would? guess",
      "i am just? guessing",
      "my best? guess is",
      "my best? guess would be",
      "if i had to guess",
    ],
    rules: [
      HABIT_RULE,
      markLiteral(
        "do|did|can|should|could|may _",
        "_ correctly|incorrectly|wrong|wrongly",
        "_ right ^now|after|before|away",
        "_ the answer|password|number|price|word <break>|<conjunction>|<subordinator>",
      ),
    ],
  },
  iSuppose: { patterns: ["i suppose|presume"], rules: [HABIT_RULE] },
  iBelieve: {
    patterns: ["i believe"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markCautious("_ in <digits>", "_ in the|this|that end|case"),
      markLiteral(
        "_ in|strongly|deeply|firmly|passionately|him|them",
        "_ very|so much|strongly|deeply",
        "_ you|her|it|that|this <break>|<conjunction>|completely",
        "_ you|her|it when",
        "_ <determiner> * <end>|when",
        "_ every word",
        "_ what <subject>|you * <break>",
      ),
    ],
  },
  iFeelLike: {
    patterns: ["i just|really|also|still|do? feel like", "i feel as if|though"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markCautious("_ a lot|few|couple"),
      markLiteral(
        "_ it|that <break>",
        "_ a|an|<gerund> *? *? *? <conjunction>|<subordinator>|<subject>|who|that",
      ),
      markCautious("_ ,? <subject>|<pronoun>", "_ * ... <auxiliary>|<verb>"),
      markLiteral("_ a|an|<gerund>|myself|part|one|home", "_ * today|tonight? <end>"),
    ],
  },
  iFeelThat: {
    patterns: ["i feel"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markCautious(
        "_ that? <subject>",
        "_ that? <pronoun> <auxiliary>|<verb>",
        "_ that <determiner>",
        "_ that|<possessive> * <auxiliary>|<verb>",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  iWouldSay: {
    patterns: ["i would say"],
    rules: [
      markLiteral(
        "_ yes|no|hello|hi|goodbye|thanks|sorry|nothing <break>|<conjunction>|to|if",
        "_ thank you",
        "_ to <object>|<determiner>|anyone",
        "_ it|that|this again|differently|to",
      ),
    ],
  },
  iImagine: {
    patterns: ["i would? imagine"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markLiteral("_ a|an|myself|<question>", "_ <object> <gerund>|as"),
      markCautious(
        "_ <subject>|<pronoun>|<break>|so",
        "_ * *? *? <auxiliary>|<verb>",
        "_ <determiner> * <endsInS>|<regularPast> *",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  iAssume: {
    patterns: ["i would? assume", "i am assuming"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markCautious("_ <determiner> * <auxiliary>|<verb>|<endsInS>"),
      markLiteral(
        "_ <determiner>? full|total|complete? responsibility|ownership|control|command|risk",
        "_ <determiner> *? role|position|duties",
        "_ good|positive intent|intentions|faith",
        "_ the best|worst",
        "_ nothing",
      ),
    ],
  },
  iReckon: { patterns: ["i reckon"], rules: [markLiteral("_ with")] },
  iSuspect: {
    patterns: ["i suspect"],
    rules: [HABIT_RULE, TOPIC_RULE, markLiteral("_ a|an? ^so|not <end>")],
  },
  inMyOpinion: {
    patterns: ["in my humble|honest|personal|own? opinion"],
    rules: [markLiteral("interested|interest|confidence|confident _", "_ piece|column|article")],
  },
  fromMyPerspective: {
    patterns: ["from my perspective", "from my point of view", "in my view", "to my mind"],
    rules: [markLiteral("see|saw|seen|told|written *? _", "come|comes|came|springs|sprang _")],
  },
  ifYouAskMe: {
    patterns: ["if you ask me"],
    rules: [markLiteral("_ to|for|about|a|an|anything|again|nicely|whether|if|<question>")],
  },

  // Doubt
  notSure: [
    {
      patterns: [
        "i am <adverb>? not <degree>? sure|certain",
        "i am not a|one? hundred|100 percent? sure|certain",
        "i am <adverb>? unsure",
      ],
      rules: [HABIT_RULE],
    },
    {
      patterns: ["not <degree>? sure"],
      rules: [markCautious("<break>|so|well _"), OTHERWISE_LITERAL],
    },
  ],
  prettySure: { patterns: ["pretty|fairly|almost|reasonably sure|certain|confident"] },
  dontKnow: {
    patterns: ["i really? do not really? know"],
    rules: [
      HABIT_RULE,
      TOPIC_RULE,
      markLiteral("say|saying|admit|something|things|anything|people|someone|lot|much that|,? _"),
      markCautious(
        "_ <break>|if|whether|maybe|exactly|like|but|i|we|<number>|<digits>",
        "_ it <adverb>? <auxiliary>|<verb>",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  couldBeWrong: {
    patterns: [
      "i could|may|might be totally|completely? wrong|mistaken",
      "maybe|perhaps i am wrong|mistaken",
      "i am probably wrong",
    ],
    rules: [HABIT_RULE],
  },
  correctMe: {
    patterns: ["correct me if i am wrong", "if i am not mistaken|wrong", "unless i am mistaken"],
  },
  dontQuoteMe: { patterns: ["do not quote me", "with a grain|pinch of salt"] },
  asFarAsIKnow: {
    patterns: [
      "as far as i can? know|tell|see|remember|recall|understand",
      "as far as i am aware",
      "to my knowledge",
      "to the best of my knowledge",
      "from what i can? understand|tell|gather|remember",
    ],
    rules: [markLiteral("add|adds|added|adding|thanks|due|addition _", "_ of|base")],
  },
  ifIRemember: {
    patterns: ["if i remember|recall correctly|right|rightly|well", "if memory serves"],
  },
  hardToSay: {
    patterns: ["hard|difficult to say"],
    rules: [markCautious("_ <break>|<question>|if|whether|exactly|for|but"), OTHERWISE_LITERAL],
  },
  itSeems: {
    patterns: ["it seems|appears to me", "it seems like?", "it appears", "it would seem|appear"],
    rules: [
      markLiteral(
        "than|as|what|where|<subordinator> _",
        "_ in|on|at|as|under|above|below|next|when|after|twice|automatically|instantly|here",
      ),
    ],
  },

  // Probability
  maybe: {
    patterns: ["maybe"],
    rules: [
      markLiteral("a|definite|firm _ <break>|<conjunction>|is|into|from", "yes ,? no ,? or _"),
    ],
  },
  perhaps: { patterns: ["perhaps"] },
  probably: { patterns: ["probably"] },
  possibly: {
    patterns: ["possibly"],
    rules: [
      markLiteral("not|can _", "_ can|could", "can|could <subject>|<pronoun> _", "_ go wrong"),
    ],
  },
  potentially: {
    patterns: ["potentially"],
    rules: [markLiteral("_ dangerous|harmful|fatal|fraudulent|malicious|unsafe|life|toxic")],
  },
  presumably: { patterns: ["presumably|supposedly"] },
  apparently: { patterns: ["apparently"] },
  arguably: { patterns: ["arguably"] },
  mightBeAble: { patterns: ["might|may be able to"] },
  might: {
    patterns: ["might"],
    rules: [
      markLiteral("_ as well", "_ add", "as i|we _", "<question> * _"),
      markCautious("<break>|<conjunction>|think|guess i|we|it|this|that _"),
      OTHERWISE_LITERAL,
    ],
  },

  // Softeners
  kindOf: { patterns: ["kind of"], rules: KIND_OF_RULES },
  sortOf: { patterns: ["sort of"], rules: KIND_OF_RULES },
  aBit: {
    patterns: ["a little|tiny? bit", "a tad"],
    rules: [
      ...SOFTENED_ADJECTIVE_RULES,
      markCautious(
        "know|speak _ of",
        "<linking> <adverb>? _ ^of|<break>|about|later|earlier|more|over|under",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  aLittle: {
    patterns: ["a little"],
    rules: [
      ...SOFTENED_ADJECTIVE_RULES,
      markCautious(
        "i <auxiliary>? <linking> <adverb>? _ ^girl|boy|kid|child|over|under|more|bit|help|time",
      ),
      OTHERWISE_LITERAL,
    ],
  },
  somewhat: { patterns: ["somewhat"] },
  moreOrLess: {
    patterns: ["more or less"],
    rules: [markLiteral("_ *? than", "_ of", "pay|spend|charge|need|want|cost|buy|use _")],
  },
  prettyMuch: { patterns: ["pretty much"] },
  notReally: { patterns: ["i am not really", "i do|did|have not really"], rules: [HABIT_RULE] },
  inAWay: {
    patterns: ["in a way|sense", "in some ways|sense"],
    rules: [
      markCautious("<break>|<conjunction> _ that <auxiliary>"),
      markLiteral("_ that|which|of|to"),
      markCautious("<break>|<conjunction>|<be> _", "_ <break>"),
      OTHERWISE_LITERAL,
    ],
  },
  toSomeExtent: {
    patterns: ["to some extent|degree", "to a certain extent|degree", "to an extent"],
  },
  soToSpeak: {
    patterns: ["so to speak", "for lack of a better word|term"],
    rules: [markLiteral("_ to|with|about|at|in")],
  },

  // Vague endings
  orSomething: {
    patterns: ["or something", "or something like that", "something along those lines"],
    rules: [markCautious("_ <break>|<conjunction>|<subject>"), OTHERWISE_LITERAL],
  },
  orWhatever: {
    patterns: ["or whatever"],
    rules: [markCautious("_ <break>|<conjunction>"), OTHERWISE_LITERAL],
  },
  andStuff: {
    patterns: ["and stuff|whatnot", "and stuff|things like that"],
    rules: [markCautious("_ <break>|<conjunction>"), OTHERWISE_LITERAL],
  },
  giveOrTake: { patterns: ["give or take"], rules: [markLiteral("to|can|not|<subject>|you _")] },

  // Weak commitments
  hopefully: { patterns: ["hopefully"], rules: [markLiteral("looked|smiled|waited|asked _")] },
  iHope: {
    patterns: ["i would? hope", "i am hoping"],
    rules: [
      TOPIC_RULE,
      markLiteral("_ that? you|everyone|your"),
      markCautious("_ <subject>|<pronoun>|<break>|so|my"),
      OTHERWISE_LITERAL,
    ],
  },
  illTry: {
    patterns: ["i|we will try", "i am going to try", "i|we will do|try my|our best"],
    rules: [markLiteral("_ <determiner>|it|them|again|anything|something|both|out|<number>")],
  },
  wondering: {
    patterns: ["i was|am just? wondering", "i just? wonder|wondered"],
    rules: [HABIT_RULE, markCautious("_ if|whether|,"), OTHERWISE_LITERAL],
  },

  // Apologies and disclaimers
  justWanted: { patterns: ["i just wanted|want to", "i would just like to"] },
  imJust: {
    patterns: ["i am|was just|only"],
    rules: [
      markLiteral("_ a|an few|couple|<duration>|kid|child|phone|call"),
      markCautious("_ a|an|helping|lucky", "_ the intern|assistant|junior"),
      OTHERWISE_LITERAL,
    ],
  },
  justAThought: {
    patterns: [
      "just|only a|an quick|small|rough? thought|idea|suggestion|guess",
      "just|only my opinion",
      "just my two cents",
      "my two cents",
    ],
    rules: [markLiteral("not|than|with|from|as|longer _")],
  },
  notAnExpert: {
    patterns: ["i am not really? an|the expert", "i am no expert", "i am not really? a specialist"],
    rules: [HABIT_RULE],
  },
  sillyQuestion: {
    patterns: [
      "this|it|that may|might|could be a stupid|silly|dumb|naive question|idea",
      "this|it|that is probably|maybe a stupid|silly|dumb|naive question|idea",
      "this|it|that may|might sound stupid|silly|dumb|naive|crazy",
    ],
  },
  sorryBut: {
    patterns: ["sorry", "i am sorry"],
    rules: [
      markLiteral("say|said|was|were|felt|feel _"),
      markCautious("_ ,? but|if", "_ to bother|ask|interrupt", "_ for rambling"),
      OTHERWISE_LITERAL,
    ],
  },
  toBeHonest: {
    patterns: ["to be <degree>|perfectly? honest", "if i am being? <degree>? honest"],
    rules: [
      markCautious("<break> _ with you"),
      markLiteral(
        "_ with|about|and|in|is|means|when|even",
        "need|needs|needed|want|wants|wanted|have|has|had|try|tried|trying|like|going always? _",
        "important|best|better|how|learned|chose|decided|prefer|promise|strive|aim|courage|pays _",
        "me|us|them|you|people|everyone|team _ ^<break>",
        "want|expect|ask|asked|taught|told|encourage|trust * *? _",
      ),
    ],
  },
  forWhatItsWorth: {
    patterns: ["for what it is worth"],
    rules: [markLiteral("sell|sold|buy|bought|pay|paid *? *? _")],
  },
  makesSense: {
    patterns: [
      "if that|this makes any? sense",
      "does that|this make any? sense",
      "i hope that|this makes|made sense",
      "am i making any? sense",
      "if you know|see what i mean",
    ],
    rules: [markLiteral("_ for|financially|commercially", "why|how|when _")],
  },
} satisfies PhraseCatalog;
