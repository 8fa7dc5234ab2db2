import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { type ColorName, radii, sizes } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "action",
  size = 22,
  isTinted,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: colors.actionTint },
}));
