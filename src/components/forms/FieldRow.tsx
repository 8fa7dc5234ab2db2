import { Children, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { spacing } from "@/constants/theme";

import { Row } from "../layout";

/** Fits a date and its icon on one line. */
const MIN_FIELD_WIDTH = 148;

/** Puts fields side by side, or below each other on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row align="flex-start" gap={spacing.small} canWrap>
      {Children.map(children, (field) => field && <View style={cellStyle}>{field}</View>)}
    </Row>
  );
}
