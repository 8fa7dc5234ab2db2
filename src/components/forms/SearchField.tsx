import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

import { AppTextInput } from "./AppTextInput";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={spacing.small} style={styles.frame}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== "" && (
        <IconButton
          icon={X}
          size={18}
          color="secondaryText"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.input,
    paddingLeft: spacing.gutter,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
}));
