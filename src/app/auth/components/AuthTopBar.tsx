import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { usePreferences } from "@/contexts/preferences";
import { ColorSchemeContext } from "@/contexts/theme";
import { useToast } from "@/contexts/toast";
import { useFormatters } from "@/contexts/useFormatters";

import { PanelLink } from "./PanelLink";

export function AuthTopBar({ hasBackButton }: { hasBackButton: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updatePreferences } = usePreferences();
  const { showError } = useToast();
  const otherLanguage = useFormatters().language === "tr" ? "en" : "tr";

  function switchLanguage(): void {
    updatePreferences({ language: otherLanguage }).catch(() =>
      showError(t("errors.storageFailed")),
    );
  }

  return (
    <Row justify={hasBackButton ? "space-between" : "flex-end"} style={styles.bar}>
      {hasBackButton && (
        <ColorSchemeContext value="dark">
          <IconButton
            icon={ChevronLeft}
            size={26}
            color="text"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
        </ColorSchemeContext>
      )}
      <PanelLink
        icon={Globe}
        label={t("auth.languageName", { lng: otherLanguage })}
        onPress={switchLanguage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.small, paddingTop: spacing.tiny },
});
