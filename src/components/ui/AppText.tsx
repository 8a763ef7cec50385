import { Text, type TextProps } from "react-native";

import { useColors, type ColorName } from "@/src/theme/theme";
import { FONTS, getMaxFontScale, TEXT_VARIANTS, type TextVariant } from "@/src/theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  weight?: "semibold" | "bold";
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits one width, for figures that change. */
  isTabular?: boolean;
};

export const AppText = ({
  variant = "body",
  weight,
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS[variant].fontSize)}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isCentered && { textAlign: "center" },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...textProps}
    />
  );
};
