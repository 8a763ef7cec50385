import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** True on short screens and with large text, where illustrations shrink to leave room for content. */
export const useIsCompactHeight = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
};
