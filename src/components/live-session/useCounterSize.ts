import { useWindowDimensions } from "react-native";

import type { CounterSize } from "./HesitationCounter";

// Window heights that fit each counter with the header and controls, at the default text size.
const LARGE_COUNTER_MIN_HEIGHT = 735;
const MEDIUM_COUNTER_MIN_HEIGHT = 540;

const ROW_HEIGHT = 100;

type Content = {
  hasNotice: boolean;
  /** Number of cards below the level meter, or of buttons in the notice. */
  rowCount: number;
};

/** Returns the largest counter that leaves room for the content below it. */
export const useCounterSize = ({ hasNotice, rowCount }: Content): CounterSize => {
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height / fontScale - rowCount * ROW_HEIGHT;
  if (availableHeight >= LARGE_COUNTER_MIN_HEIGHT) {
    return "large";
  }
  // While listening, the count must stay legible from a metre away.
  return hasNotice && availableHeight < MEDIUM_COUNTER_MIN_HEIGHT ? "small" : "medium";
};
