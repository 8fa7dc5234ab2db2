import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ListCard } from "@/components/ListCard";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { ErrorState, LoadingState } from "@/components/states";
import { spacing } from "@/constants/theme";
import { useSyncEngine } from "@/contexts/store";
import { readBody } from "@/lib/api/apiClient";
import { getRequestFailure } from "@/lib/api/errors";

import { DeviceRow } from "./components/DeviceRow";

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useSyncEngine();
  const query = useQuery({
    queryKey: ["authSessions"],
    async queryFn() {
      const { items } = await readBody(apiClient.GET("/me/auth-sessions"));
      return items.sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
    },
  });

  return (
    <Screen title={t("account.devices.title")}>
      {query.isPending && <LoadingState />}
      {query.isError && (
        <ErrorState failure={getRequestFailure(query.error)} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <ScreenScroll>
          <ListCard>
            {query.data.map((authSession) => (
              <DeviceRow key={authSession.id} authSession={authSession} onRevoke={query.refetch} />
            ))}
          </ListCard>
          <AppText variant="caption" color="secondaryText" style={styles.advice}>
            {t("account.devices.advice")}
          </AppText>
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { paddingHorizontal: spacing.tiny },
});
