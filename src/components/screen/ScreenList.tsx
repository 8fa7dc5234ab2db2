import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useContentStyle } from "./useContentStyle";

/** A screen's virtualised list of cards. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={useContentStyle()}
      {...listProps}
    />
  );
}
