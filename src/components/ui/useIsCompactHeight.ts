import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** The window height divided by the font scale. Smaller text adds none: pictures keep their size. */
export const useEffectiveHeight = (): number => {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale);
};

/** True on short screens and with large text, where illustrations shrink to leave room for content. */
export const useIsCompactHeight = (): boolean => useEffectiveHeight() < MIN_REGULAR_HEIGHT;
