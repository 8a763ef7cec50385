import { StyleSheet, useColorScheme } from "react-native";

import type { Language } from "@/src/domain/language";

/** Each `x` colour is for text and icons, on a card or on `xTint`. `onSolid` goes on each `xSolid`. */
export const LIGHT_COLORS = {
  background: "#F3F2F6",
  card: "#FFFFFF",
  divider: "#E6E5EC",
  /** The unfilled part of a slider, progress bar or switch. */
  track: "#D9D8E3",
  /** The selected segment, which sits on `divider`. */
  selectedSegment: "#FFFFFF",
  /** A secondary button on a card. */
  neutralButton: "#F3F2F6",
  waveform: "#BDBBCD",
  scrim: "#1D1B2B80",
  text: "#1D1B2B",
  secondaryText: "#605E70",
  onSolid: "#FFFFFF",
  primarySolid: "#D92D27",
  accentSolid: "#3B429F",
  /** Hesitation markers and destructive actions. */
  danger: "#D0271F",
  hesitation: "#A61E1A",
  hesitationTint: "#FCE3E0",
  /** Pace, links and selection. */
  accent: "#3B429F",
  accentTint: "#DFE1F5",
  /** Pauses and improvement. */
  positive: "#14665B",
  positiveTint: "#D7ECE6",
  /** Cautious phrases and warnings. */
  caution: "#775200",
  cautionTint: "#F8EBCB",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A colour that has a matching tint. */
export type Tone = "hesitation" | "accent" | "positive" | "caution";

export const DARK_COLORS: Colors = {
  background: "#121119",
  card: "#1F1E2B",
  divider: "#2F2E3F",
  track: "#434156",
  selectedSegment: "#504E66",
  neutralButton: "#2F2E3F",
  waveform: "#67657E",
  scrim: "#000000A6",
  text: "#F4F3F9",
  secondaryText: "#ADABBF",
  onSolid: "#FFFFFF",
  primarySolid: "#D92D27",
  accentSolid: "#555DD0",
  danger: "#FF7A70",
  hesitation: "#FFA59E",
  hesitationTint: "#421F23",
  accent: "#B1B7FF",
  accentTint: "#292C57",
  positive: "#86DAC8",
  positiveTint: "#163733",
  caution: "#F2CD7A",
  cautionTint: "#3B2F15",
};

/** The live screen is filled with its language's colour in both colour schemes. */
export const LIVE_COLORS = {
  background: { en: "#2F3585", fr: "#0F574E" } satisfies Record<Language, string>,
  surface: "#FFFFFF22",
  text: "#FFFFFF",
  secondaryText: "#E2E3F0",
  meter: "#FFFFFF99",
  marker: "#FF7A70",
};

export const LAYOUT = {
  radius: 16,
  margin: 20,
  gap: 12,
  cardPadding: 16,
  buttonHeight: 56,
  minTouchSize: 44,
  /** Content is centred at this width on wider screens. */
  maxContentWidth: 560,
};

export const useColors = (): Colors => (useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS);

/** Builds a style sheet for each colour scheme and returns the hook that selects the current one. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
};
