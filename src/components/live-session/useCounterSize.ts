import { useEffectiveHeight } from "@/src/components/ui/useIsCompactHeight";

import type { CounterSize } from "./HesitationCounter";

// Window heights that fit each counter with the header and controls, at the default text size.
const LARGE_COUNTER_MIN_HEIGHT = 735;
const MEDIUM_COUNTER_MIN_HEIGHT = 440;

const ROW_HEIGHT = 100;
/** How much more height a notice's text takes than the level meter that it replaces. */
const NOTICE_EXTRA_HEIGHT = 100;

type Content = {
  hasNotice: boolean;
  /** Number of cards below the level meter, or of buttons in the notice. */
  rowCount: number;
};

/** Returns the largest counter that leaves room for the content below it. */
export const useCounterSize = ({ hasNotice, rowCount }: Content): CounterSize => {
  const availableHeight = useEffectiveHeight() - rowCount * ROW_HEIGHT;
  if (availableHeight >= LARGE_COUNTER_MIN_HEIGHT) {
    return "large";
  }
  if (availableHeight >= MEDIUM_COUNTER_MIN_HEIGHT + (hasNotice ? NOTICE_EXTRA_HEIGHT : 0)) {
    return "medium";
  }
  // While listening, the count stays legible from a metre away unless that would hide a card.
  return hasNotice || rowCount > 1 ? "small" : "medium";
};
