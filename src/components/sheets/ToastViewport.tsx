import { useIsFocused } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";
import { CurrentToastContext } from "@/contexts/toast";

/** Shows the current toast over the header, where no keyboard can cover it. */
export function ToastViewport(): ReactNode {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  if (toast === null || !isFocused) return null;

  const isError = toast.kind === "error";
  const color = isError ? "onDanger" : "surface";
  return (
    <View style={[styles.viewport, { top: Math.max(insets.top + spacing.tiny, spacing.gutter) }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(180)}
        style={[styles.toast, isError && styles.error]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color={color} />
        <AppText variant="label" color={color} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.header,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.gap,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
