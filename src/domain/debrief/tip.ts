import { MS_PER_MINUTE } from "@/src/domain/rate";
import type { HesitationToken, Pause } from "@/src/domain/session";

import type { CautiousPhraseId } from "./cautiousPhrases";
import type { Findings } from "./findings";
import type { PaceBand, PacePoint } from "./pace";
import { getLengthMs } from "./timeRanges";

/** One piece of advice, with the figures that justify it. */
export type Tip =
  | { kind: "speak-longer"; speechMs: number }
  | { kind: "slow-down" | "speed-up"; wordsPerMinute: number; band: PaceBand }
  | { kind: "hold-pause"; token: HesitationToken; count: number; totalCount: number }
  | { kind: "rehearse-opening"; count: number; totalCount: number; openingMs: number }
  | { kind: "pause-instead" | "plan-points"; token: HesitationToken; rate: number }
  | { kind: "drop-phrase"; phraseId: CautiousPhraseId; text: string; count: number }
  | { kind: "even-pace"; wordsPerMinute: number; peak: PacePoint }
  | { kind: "shorten-pause"; pause: Pause }
  | { kind: "add-pauses"; speechMs: number }
  | { kind: "raise-difficulty"; hesitationCount: number; speechMs: number };

type TipRule = (findings: Findings) => Tip | null;

/** Fewer hesitations than this in one position are a coincidence. */
const MIN_CLUSTER_COUNT = 3;
const MIN_AFTER_PAUSE_RATIO = 0.4;
/** The opening is this share of the speech, up to `MAX_OPENING_MS`. */
const OPENING_RATIO = 0.25;
const MAX_OPENING_MS = 30_000;
const MIN_OPENING_HESITATION_RATIO = 0.5;
const MIN_PHRASES_PER_MINUTE = 1;
/** Speech at least this long is expected to have a pause. */
const MAX_UNBROKEN_SPEECH_MS = 60_000;

const canAddSilence = ({ pace, pauseSummary }: Findings): boolean =>
  pace?.verdict !== "slow" && pauseSummary.verdict !== "long";

const suggestSpeakingLonger: TipRule = ({ isShort, speechRange }) =>
  isShort ? { kind: "speak-longer", speechMs: getLengthMs(speechRange) } : null;

const suggestSlowingDown: TipRule = ({ pace }) =>
  pace?.verdict === "fast"
    ? { kind: "slow-down", wordsPerMinute: pace.wordsPerMinute, band: pace.band }
    : null;

const suggestHoldingPauses: TipRule = (findings) => {
  const { hesitations, hesitationsAfterPause, tokenCounts } = findings.hesitationSummary;
  const count = hesitationsAfterPause.length;
  const minCount = Math.max(MIN_CLUSTER_COUNT, hesitations.length * MIN_AFTER_PAUSE_RATIO);
  return count >= minCount && canAddSilence(findings)
    ? { kind: "hold-pause", token: tokenCounts[0].token, count, totalCount: hesitations.length }
    : null;
};

const suggestRehearsingOpening: TipRule = ({ hesitationSummary: { hesitations }, speechRange }) => {
  // Whole seconds, so that the count is exact for the length that the tip shows.
  const openingSeconds = Math.round((getLengthMs(speechRange) * OPENING_RATIO) / 1000);
  const openingMs = Math.min(openingSeconds * 1000, MAX_OPENING_MS);
  const count = hesitations.filter(
    ({ offsetMs }) => offsetMs < speechRange.startMs + openingMs,
  ).length;
  const minCount = Math.max(MIN_CLUSTER_COUNT, hesitations.length * MIN_OPENING_HESITATION_RATIO);
  return count >= minCount
    ? { kind: "rehearse-opening", count, totalCount: hesitations.length, openingMs }
    : null;
};

const suggestFewerHesitations: TipRule = (findings) => {
  const { rate, verdict, tokenCounts } = findings.hesitationSummary;
  if (rate === null || verdict === "none" || verdict === "low") {
    return null;
  }
  const kind = canAddSilence(findings) ? "pause-instead" : "plan-points";
  return { kind, token: tokenCounts[0].token, rate };
};

const suggestDroppingPhrase: TipRule = ({ phraseSummary }) => {
  const uses = phraseSummary?.mostFrequentUses ?? [];
  return uses.length > 0
    ? { kind: "drop-phrase", phraseId: uses[0].phraseId, text: uses[0].text, count: uses.length }
    : null;
};

const suggestDroppingFrequentPhrase: TipRule = (findings) => {
  const { phraseSummary, speechRange, transcriptCoverage } = findings;
  const transcribedMinutes = (getLengthMs(speechRange) * transcriptCoverage.ratio) / MS_PER_MINUTE;
  const minCount = Math.max(2, transcribedMinutes * MIN_PHRASES_PER_MINUTE);
  return (phraseSummary?.phrases.length ?? 0) >= minCount ? suggestDroppingPhrase(findings) : null;
};

const suggestEvenPace: TipRule = ({ pace }) =>
  pace?.outlier?.kind === "rush"
    ? { kind: "even-pace", wordsPerMinute: pace.wordsPerMinute, peak: pace.outlier }
    : null;

const suggestShorterPause: TipRule = ({ pauseSummary: { verdict, longestPause } }) =>
  verdict === "long" && longestPause ? { kind: "shorten-pause", pause: longestPause } : null;

const suggestSpeedingUp: TipRule = ({ pace }) =>
  pace?.verdict === "slow"
    ? { kind: "speed-up", wordsPerMinute: pace.wordsPerMinute, band: pace.band }
    : null;

const suggestAddingPauses: TipRule = ({ pauseSummary, speechRange }) =>
  pauseSummary.verdict === "none" && getLengthMs(speechRange) >= MAX_UNBROKEN_SPEECH_MS
    ? { kind: "add-pauses", speechMs: getLengthMs(speechRange) }
    : null;

/**
 * In order of priority. The order also prevents contradictions: a fast or rushing speaker gets a
 * tip before the rules that remove silence, and a slow one before the rule that adds pauses.
 */
const TIP_RULES: TipRule[] = [
  suggestSpeakingLonger,
  suggestSlowingDown,
  suggestHoldingPauses,
  suggestRehearsingOpening,
  suggestFewerHesitations,
  suggestDroppingFrequentPhrase,
  suggestEvenPace,
  suggestShorterPause,
  suggestSpeedingUp,
  suggestDroppingPhrase,
  suggestAddingPauses,
];

export const selectTip = (findings: Findings): Tip => {
  for (const suggestTip of TIP_RULES) {
    const tip = suggestTip(findings);
    if (tip) {
      return tip;
    }
  }
  return {
    kind: "raise-difficulty",
    hesitationCount: findings.hesitationSummary.hesitations.length,
    speechMs: getLengthMs(findings.speechRange),
  };
};
