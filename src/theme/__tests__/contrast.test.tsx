import { DARK_COLORS, LIGHT_COLORS, LIVE_COLORS } from "@/src/theme/theme";

const computeLuminance = (hexColor) => {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG 2 contrast ratio. */
const computeContrast = (firstColor, secondColor) => {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TONES = ["hesitation", "accent", "positive", "caution"];

const TEXT_AND_SURFACE_PAIRS = [
  ...["text", "secondaryText", "danger", ...TONES].flatMap((text) => [
    [text, "background"],
    [text, "card"],
  ]),
  ...TONES.flatMap((tone) => [tone, "text", "secondaryText"].map((text) => [text, `${tone}Tint`])),
  ["secondaryText", "divider"],
  ["text", "selectedSegment"],
  ["text", "neutralButton"],
  ["onSolid", "primarySolid"],
  ["onSolid", "accentSolid"],
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  it.each(TEXT_AND_SURFACE_PAIRS)("gives %s on %s a contrast of 4.5 or more", (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(["en", "fr"])("gives text on the %s live screen a contrast of 4.5 or more", (language) => {
  expect(
    computeContrast(LIVE_COLORS.secondaryText, LIVE_COLORS.background[language]),
  ).toBeGreaterThanOrEqual(4.5);
});
