import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { AppTextInput } from "@/components/forms/AppTextInput";
import { FieldErrorText } from "@/components/forms/Field";
import { Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import type { PackageForm } from "../packageForm";

interface MenuItemRowProps {
  form: PackageForm;
  index: number;
  isDragged: boolean;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function MenuItemRow({
  form,
  index,
  isDragged,
  onDragStart,
  onMove,
  onRemove,
}: MenuItemRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: `items.${index}.text` });

  return (
    <View style={isDragged && styles.dragged}>
      <Row gap={0}>
        <Touchable
          aria-label={t("packages.items.reorder", { name: value })}
          accessibilityActions={[
            { name: "moveUp", label: t("packages.items.moveUp") },
            { name: "moveDown", label: t("packages.items.moveDown") },
          ]}
          onAccessibilityAction={(event) =>
            onMove(event.nativeEvent.actionName === "moveUp" ? -1 : 1)
          }
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon icon={GripVertical} size={18} color="secondaryText" />
        </Touchable>
        <AppTextInput
          ref={ref}
          aria-label={t("packages.items.item", { number: index + 1 })}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          returnKeyType="done"
        />
        <IconButton
          icon={X}
          size={18}
          color="secondaryText"
          label={t("packages.items.remove", { name: value })}
          onPress={onRemove}
        />
      </Row>
      <View style={[styles.underline, isFocused && styles.focused]}>
        <FieldErrorText message={fieldState.error?.message} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dragged: { backgroundColor: colors.actionTint },
  handle: {
    width: sizes.touchTarget,
    height: sizes.input,
    alignItems: "center",
    justifyContent: "center",
  },
  underline: { marginHorizontal: spacing.card, borderBottomWidth: 1, borderColor: colors.border },
  focused: { borderColor: colors.action },
}));
