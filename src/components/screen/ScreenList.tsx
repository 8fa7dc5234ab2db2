import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useListProps } from "./useListProps";

/** A screen's virtualised list of cards. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactNode {
  return <FlatList {...useListProps()} windowSize={7} {...listProps} />;
}
