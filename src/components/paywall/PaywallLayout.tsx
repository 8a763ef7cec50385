import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useColors } from "@/src/theme/theme";

import { LegalLinks } from "./LegalLinks";

/** With larger text, a fixed footer would leave no room for the products, so it scrolls with them. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

type Props = { headerAction?: ReactNode; mainAction: ReactNode; children: ReactNode };

export const PaywallLayout = ({ headerAction, mainAction, children }: Props) => {
  const colors = useColors();
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const footer = (
    <>
      {mainAction}
      <LegalLinks />
    </>
  );
  return (
    <Screen
      backgroundColor={colors.card}
      header={<ScreenHeader leading="close" trailing={headerAction} />}
      footer={isFooterFixed && footer}
      testID="paywall-screen"
    >
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
};
