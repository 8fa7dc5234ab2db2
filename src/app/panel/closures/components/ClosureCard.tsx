import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TextButton } from "@/components/TextButton";
import { Column, Row } from "@/components/layout";
import { useConfirm } from "@/components/sheets/useConfirm";
import { useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { HallClosure } from "@/lib/api/types";
import { formatClosurePeriod } from "@/lib/closures/closures";
import { countDaysBetween } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

export function ClosureCard({ closure }: { closure: HallClosure }): ReactNode {
  const { t } = useTranslation();
  const { canManageBusiness } = usePermissions();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const halls = useTable("halls");
  const { id, hallId, dateFrom, dateTo, sessions, reason } = closure;
  const isPast = dateTo < useToday();
  const period = formatClosurePeriod(closure, useFormatters().language);
  const [onlySession] = sessions.length === 1 ? sessions : [];
  const details = joinDetails([
    hallId === null ? t("common.allHalls") : halls.get(hallId)?.name,
    t("closures.dayCount", { count: countDaysBetween(dateFrom, dateTo) + 1 }),
    onlySession && t(`closures.onlySession.${onlySession}`),
  ]);

  async function reopenDays(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("closures.reopening.title"),
      message: joinDetails([period, details]),
      confirmLabel: t("closures.reopening.confirm"),
    });
    if (!isConfirmed) return;
    await saveChanges([{ entity: "hallClosures", op: "delete", recordId: id, payload: null }], {
      successMessage: t("closures.reopening.done"),
    });
  }

  return (
    <Card stripeColor={isPast ? "freeMarker" : "closedMarker"}>
      <Column gap={2} align="flex-start">
        <Row style={styles.header}>
          <AppText variant="subheading" style={styles.period}>
            {period}
          </AppText>
          {canManageBusiness && !isPast && (
            <View style={styles.action}>
              <TextButton
                label={t("closures.reopening.action")}
                accessibilityLabel={`${t("closures.reopening.action")}: ${period}`}
                isTinted
                onPress={() => void reopenDays()}
              />
            </View>
          )}
        </Row>
        <AppText>{reason}</AppText>
        <AppText variant="caption" color="secondaryText">
          {details}
        </AppText>
        <SyncBadge recordId={id} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: "stretch" },
  period: { flex: 1 },
  action: { marginVertical: -6 },
});
