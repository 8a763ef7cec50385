import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  BricolageGrotesque_700Bold,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

export const FONTS = {
  display: "BricolageGrotesque_700Bold",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  counter: { fontFamily: FONTS.display, fontSize: 128, lineHeight: 136 },
  figure: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 44, letterSpacing: -0.5 },
  largeTitle: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 37, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  footnote: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  chartLabel: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Reading text scales to 200%. Display text is large already, and scales less so that it fits. */
export const getMaxFontScale = (fontSize: number): number =>
  Math.min(2, Math.max(1, 36 / fontSize));
