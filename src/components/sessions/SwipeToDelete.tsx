import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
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
          aria-hidden={!isOpen}
          onPress={onDelete}
          style={styles.action}
          testID="session-row-delete"
        >
          <Icon name="trash" color="onSolid" />
          <AppText variant="footnote" weight="semibold" color="onSolid">
            {t("row.delete")}
          </AppText>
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
    minWidth: 84,
    paddingHorizontal: 12,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    backgroundColor: colors.primarySolid,
  },
}));
