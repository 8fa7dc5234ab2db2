import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useSignOut } from "@/app/panel/account/useSignOut";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Logo } from "@/components/Logo";
import { Column } from "@/components/layout";
import { brand, spacing } from "@/constants/theme";

import type { FirstSyncProblem } from "../useFirstSync";

interface FirstSyncErrorProps {
  problem: FirstSyncProblem;
  onRetry: () => Promise<void>;
}

export function FirstSyncError({ problem, onRetry }: FirstSyncErrorProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <SafeAreaView style={styles.container}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Logo size={96} />
        <Column role="alert" gap={spacing.small} style={styles.text}>
          <AppText role="heading" variant="display" align="center" style={styles.title}>
            {t(`sync.firstSync.${problem}.title`)}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t(`sync.firstSync.${problem}.message`)}
          </AppText>
        </Column>
      </ScrollView>
      <Column gap={spacing.small} style={styles.actions}>
        {/* Offline, the download starts by itself when the connection returns. */}
        {problem !== "offline" && (
          <Button label={t("common.retry")} variant="gold" icon={RotateCw} onPress={onRetry} />
        )}
        <Button
          label={t("account.signOut.action")}
          variant="secondary"
          onPress={() => void signOut()}
        />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.large,
    padding: spacing.section,
  },
  text: { maxWidth: 320 },
  title: { color: brand.paleGold },
  actions: { padding: spacing.large },
});
