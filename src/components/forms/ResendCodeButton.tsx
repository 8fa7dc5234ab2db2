import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Spinner } from "@/components/Spinner";
import { TextButton } from "@/components/TextButton";
import { sizes } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import type { RequestState } from "@/contexts/useRequest";

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount, then offers a new code. Give it the challenge's id as its key. */
export function ResendCodeButton({ request }: { request: RequestState }): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);

  if (seconds === 0 && !request.isPending) {
    return <TextButton label={t("auth.code.resend")} onPress={() => void request.sendRequest()} />;
  }
  return (
    <View style={styles.status}>
      {request.isPending ? (
        <Spinner />
      ) : (
        <AppText variant="caption" color="secondaryText" style={styles.countdown}>
          {t("auth.code.resendIn", { seconds })}
        </AppText>
      )}
    </View>
  );
}

/** Reads the clock on each tick, because timers pause while the user is in the mail app. */
function useCountdown(totalSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND_MS);
      setRemainingSeconds(Math.max(0, totalSeconds - elapsedSeconds));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [totalSeconds]);
  return remainingSeconds;
}

const styles = StyleSheet.create({
  status: { minHeight: sizes.touchTarget, justifyContent: "center" },
  countdown: { fontVariant: ["tabular-nums"] },
});
