import { type Grammar, markLiteral } from "./catalog";

export const ENGLISH_GRAMMAR: Grammar = {
  contractions: {
    // The parts on both sides of an apostrophe.
    m: "am",
    re: "are",
    s: "is",
    ve: "have",
    ll: "will",
    d: "would",
    t: "not",
    don: "do",
    doesn: "does",
    didn: "did",
    isn: "is",
    aren: "are",
    wasn: "was",
    weren: "were",
    hasn: "has",
    haven: "have",
    couldn: "could",
    wouldn: "would",
    shouldn: "should",
    // Spellings without an apostrophe.
    im: "i am",
    id: "i would",
    ill: "i will",
    ive: "i have",
    its: "it is",
    thats: "that is",
    theres: "there is",
    theyre: "they are",
    youre: "you are",
    dont: "do not",
    doesnt: "does not",
    didnt: "did not",
    isnt: "is not",
    arent: "are not",
    wasnt: "was not",
    werent: "were not",
    havent: "have not",
    couldnt: "could not",
    wouldnt: "would not",
    cant: "can not",
    cannot: "can not",
    dunno: "do not know",
    gonna: "going to",
    wanna: "want to",
    kinda: "kind of",
    sorta: "sort of",
  },

  wordClasses: {
    /** Pronouns that can only be a subject, so they start a clause. */
    subject: "i we he she they",
    /** Pronouns that can be a subject or an object. */
    pronoun: "it you this that there everyone everybody everything nobody someone people things",
    object: "me us him her them it you myself",
    possessive: "my your his her our their",
    determiner: `a an the this that these those my your his her our their some any every each no
      another`,
    conjunction: "and but or so because since although though",
    /** Opens a clause about a habit or a condition, in which "I think" makes no claim. */
    subordinator: "when whenever if unless until before once whether",
    question: "what whatever how who where which why",
    preposition: `about across after against around as at before between by during for from in
      into like of on over through to under with without`,
    particle: "up down out off away back apart along",
    be: "am is are was were be been being",
    auxiliary: `am is are was were do does did have has had will would can could should shall may
      might must`,
    linking: `am is are was were be been being feel feels felt feeling get gets got getting seem
      seems seemed look looks looked sound sounds sounded become becomes became`,
    regularPast: /^(?!hundred$)[a-z]+[^e]ed$|^agreed$/,
    /** Frequent finite forms that `regularPast` misses and that are rarely nouns. */
    verb: `became began blew broke brought built came caught chose drove fell felt forgot found gave
      got grew had held kept knew led left lost made meant met paid put ran said sat saw sold spent
      stood stuck taught thought threw told took understood went won wrote becomes comes depends
      explains feels fits gets gives goes grows happens has helps hurts keeps knows looks makes
      matters means needs pays proves says scares seems shows solves sounds speaks suits takes tells
      wants works worries`,
    /** Frequent base forms that are rarely nouns. */
    baseVerb: `agree become believe bring come do enjoy expect feel figure find forget get give go
      grow hate have keep know learn let lose love make need prefer realize rely say see speak take
      tell think trust try understand want`,
    /** A plural noun or a verb in the third person. */
    endsInS: /^[a-z]{2,}[^sui]s$/,
    adjectiveEnding: /^[a-z]{2,}(ive|ous|ful|less|able|ible|ical|istic|ish|ated|ual)$/,
    gerund: /^(?!(some|any|no|every)thing$)[a-z]{2,}ing$/,
    adverb: `just also still really actually always already even only all both then now often
      sometimes usually honestly personally basically probably maybe not`,
    degree: "really quite totally completely entirely exactly absolutely very too so that even",
    /** Adverbs that say how someone thinks. */
    manner: `aloud analytically carefully clearly commercially constantly creatively critically
      deeply differently fondly globally highly holistically independently laterally logically
      methodically positively quickly rationally seriously slowly strategically systematically
      visually`,
    /** Adjectives that make the next "kind" or "sort" a noun. */
    classifier: `same different new right wrong other only first second third last next best worst
      certain particular special specific rare unique similar exact usual favorite favourite`,
    /** Adjectives that a speaker softens. */
    gradable: `afraid ambitious angry annoying anxious awkward bad behind biased boring busy
      challenging chaotic clunky complex complicated concerned confused confusing cool crazy
      different difficult disappointed disappointing disorganized easy embarrassed embarrassing
      exciting expensive frustrated frustrating fun funny hard high impatient important
      inexperienced interesting intimidating late lost low lucky messy naive nervous new odd
      optimistic outdated overwhelmed overwhelming risky rough rushed rusty sad scared scary shy
      skeptical slow strange stressed stressful stubborn stuck surprised surprising tired tough
      tricky uncertain unclear uncomfortable unsure unusual useful vague weak weird worried`,
    digits: /^\d/,
    number: `one two three four five six seven eight nine ten eleven twelve fifteen twenty thirty
      forty fifty sixty seventy eighty ninety hundred thousand million billion dozen half third
      quarter`,
    duration: `second seconds minute minutes hour hours day days week weeks month months year years
      decade decades`,
  },

  sentenceEndContexts: [
    "so|neither|nor|as <auxiliary> i _",
    "than i _",
    "and|as|or|was i _ * ^<subject>|<pronoun>|the|<possessive>",
    "i _ guess what|who|how|where|why|again",
    "i _ believe me",
    "i _ believe it or",
    "i _ imagine a|an|if|what|how|<gerund>",
    "how|what|way i feel _",
    "not _ sure|really <break>|enough",
    "_ of course",
  ],

  segmentCutContexts: [
    "a|an|the|my|your|our|their|every|and|but|or|because|if|when|very|i|we|they|he|she _",
    "<subject>|<endsInS> <be> _ not",
    "what|which|that|this|any|some|<classifier> _ kind|sort of",
    "<determiner>|<question>|<classifier> kind|sort of _",
    "<end>|<conjunction>|<subordinator> i think|believe|feel|imagine|assume|hope _",
    "<end>|<conjunction>|<subordinator> i feel like _",
    "think _ about|of ^<number>|<digits>|a|that|those",
    "in a way _ that ^is|was",
    "<linking> a little|bit bit? _",
  ],

  commonRules: [markLiteral("_ -", "^i - _")],
};
