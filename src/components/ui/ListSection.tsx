import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

type Props = { title: string; footer?: string; children: ReactNode };

/** A captioned card with a divider between its children. */
export const ListSection = ({ title, footer, children }: Props) => (
  <View style={styles.section}>
    <AppText role="heading" variant="caption" color="secondaryText">
      {title}
    </AppText>
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
    {footer !== undefined && (
      <AppText variant="footnote" color="secondaryText" style={styles.footer}>
        {footer}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 6 },
  footer: { paddingHorizontal: 4 },
});
