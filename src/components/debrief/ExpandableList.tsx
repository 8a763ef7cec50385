import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Divider } from "@/src/components/ui/Divider";
import { LAYOUT } from "@/src/theme/theme";

/** A long session has hundreds of findings, so one press mounts at most this many rows. */
const PAGE_SIZE = 20;

type Props<Item> = {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
  /** Of the button that shows more rows. */
  testID?: string;
};

export const ExpandableList = <Item,>({ items, initialCount, renderItem, testID }: Props<Item>) => {
  const { t } = useTranslation("debrief");
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  const expandLabel =
    hiddenCount > PAGE_SIZE
      ? t("showMore", { count: hiddenCount })
      : t("showAll", { count: items.length });

  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {items.length > initialCount && (
        <>
          <Divider />
          <View style={styles.actions}>
            {hiddenCount > 0 && (
              <Button
                variant="link"
                label={expandLabel}
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                style={styles.action}
                testID={testID}
              />
            )}
            {visibleCount > initialCount && (
              <Button
                variant="link"
                label={t("showFewer")}
                onPress={() => setVisibleCount(initialCount)}
                style={styles.action}
              />
            )}
          </View>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 5,
  },
  action: { maxWidth: "100%" },
});
