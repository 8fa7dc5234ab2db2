import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function ListCard({
  isMuted,
  children,
}: PropsWithChildren<{ isMuted?: boolean }>): ReactNode {
  return (
    <Card isMuted={isMuted} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
