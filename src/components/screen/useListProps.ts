import type { ScrollViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useContentStyle } from "./useContentStyle";

/** Returns the props that a screen's virtualised lists share. Their content ends above the keyboard. */
export function useListProps(): ScrollViewProps {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return {
    contentContainerStyle: useContentStyle(keyboardHeight),
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "on-drag",
    // Android's default detaches views that scroll out, such as a focused input or a sticky header.
    removeClippedSubviews: false,
  };
}
