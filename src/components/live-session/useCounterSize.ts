import { useWindowDimensions } from "react-native";

import type { CounterSize } from "./HesitationCounter";

/** Window height that fits the large counter and one card, at the default text size. */
const LARGE_COUNTER_MIN_HEIGHT = 800;

/** Window height that fits the medium counter and a notice. */
const MEDIUM_COUNTER_MIN_HEIGHT = 640;

const EXTRA_ROW_HEIGHT = 100;

type Content = {
  hasNotice: boolean;
  /** There is a second card, or a second button in the notice. */
  hasExtraRow: boolean;
};

/** Returns the largest counter that leaves room for the content below it. */
export const useCounterSize = ({ hasNotice, hasExtraRow }: Content): CounterSize => {
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height / fontScale - (hasExtraRow ? EXTRA_ROW_HEIGHT : 0);
  if (availableHeight >= LARGE_COUNTER_MIN_HEIGHT) {
    return "large";
  }
  // While listening, the count must stay legible from a metre away.
  return hasNotice && availableHeight < MEDIUM_COUNTER_MIN_HEIGHT ? "small" : "medium";
};
