import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsLargeText } from "@/src/components/ui/useIsLargeText";
import { createThemedStyles } from "@/src/theme/theme";

type Props = {
  /** The list owns this, so that one row is open at a time and a recycled row closes. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
};

export const SwipeToDelete = ({ isOpen, onOpenChange, onDelete, children }: Props) => {
  const { t } = useTranslation("sessions");
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable
          aria-label={t("row.delete")}
          aria-hidden={!isOpen}
          onPress={onDelete}
          style={styles.action}
          testID="session-row-delete"
        >
          {/* A large label would cover half of the row, so a larger icon replaces it. */}
          <Icon name="trash" color="onSolid" size={isLargeText ? 32 : 18} />
          {!isLargeText && (
            <AppText variant="footnote" weight="semibold" color="onSolid">
              {t("row.delete")}
            </AppText>
          )}
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.card },
  action: {
    minWidth: 88,
    paddingHorizontal: 10,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    backgroundColor: colors.primarySolid,
  },
}));
