import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/constants/theme";
import { describeFailure } from "@/i18n/errorMessages";
import type { RequestFailure } from "@/lib/api/errors";

import { AppText } from "./AppText";
import { IconAvatar } from "./Avatar";
import { Button, type ButtonProps } from "./Button";
import { Spinner } from "./Spinner";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon" | "variant" | "isBusy">;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconAvatar icon={icon} size={64} tone={tone} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
}

interface ErrorStateProps {
  failure: RequestFailure;
  onRetry: () => unknown;
}

export function ErrorState({ failure, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = failure.code === "unreachable";
  return (
    <EmptyState
      icon={isUnreachable ? CloudOff : CircleAlert}
      tone={isUnreachable ? "action" : "danger"}
      title={t(isUnreachable ? "errors.offlineTitle" : "errors.loadFailedTitle")}
      message={describeFailure(failure)}
      action={{ label: t("common.retry"), icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** For a screen whose record was deleted, discarded or never synced to this device. */
export function MissingRecordState({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t("errors.missingRecordTitle")}
      message={t("errors.request.not_found")}
      action={{ label: t("common.back"), variant: "secondary", onPress: onBack }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.section,
  },
  title: { marginTop: spacing.card },
  message: { marginTop: spacing.tiny, maxWidth: 300 },
  action: { marginTop: spacing.large, paddingHorizontal: spacing.section },
});
