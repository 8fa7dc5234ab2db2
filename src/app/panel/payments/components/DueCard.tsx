import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookingCard } from "@/app/panel/bookings/components/BookingCard";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { useBusiness } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useOpenUrl } from "@/contexts/useOpenUrl";
import { describeDayOffset } from "@/i18n/describeDayOffset";
import { countDaysBetween } from "@/lib/dates";
import type { Due } from "@/lib/money/dues";
import { buildMessageUrl } from "@/lib/phones";
import { joinDetails } from "@/lib/text";

import { buildReminderMessage } from "../reminderMessage";

export function DueCard({ due }: { due: Due }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { booking, balance, dueDate, nextDueDate } = due;
  const dayCount = countDaysBetween(useToday(), dueDate);
  const isOverdue = dayCount < 0;

  function describeTiming(): string {
    if (isOverdue) return t("payments.due.late", { count: -dayCount });
    if (nextDueDate === null && dayCount > 1) return t("payments.due.atEvent");
    return describeDayOffset(dayCount);
  }

  return (
    <View style={styles.container}>
      <BookingCard
        booking={booking}
        date={dueDate}
        stripeColor={isOverdue ? "danger" : "optionMarker"}
        details={joinDetails([
          t(`common.eventType.${booking.eventType}`),
          formatDate(booking.date, "shortDate"),
        ])}
        trailing={<View style={styles.buttonSpace} />}
        footer={
          <Row gap={0} align="baseline" canWrap style={styles.amount}>
            <AppText variant="bodyStrong">{formatAmount(balance)}</AppText>
            <AppText variant="smallStrong" color={isOverdue ? "danger" : "secondaryText"}>
              {describeTiming()}
            </AppText>
          </Row>
        }
      />
      {/* A screen reader cannot reach a button inside the card, which is a button itself. */}
      <View style={styles.button}>
        <ReminderButton due={due} />
      </View>
    </View>
  );
}

function ReminderButton({ due }: { due: Due }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const today = useToday();
  const { name: businessName } = useBusiness();
  const client = useTable("clients").get(due.booking.clientId);
  if (!client?.phone) return null;

  const { name: clientName, phone } = client;
  return (
    <IconButton
      icon={MessageCircle}
      label={t("payments.reminder.action", { name: clientName })}
      size={20}
      isTinted
      onPress={() => {
        const message = buildReminderMessage(due, { clientName, businessName, today });
        openUrl(buildMessageUrl(phone, message));
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  amount: { columnGap: spacing.small, marginRight: sizes.touchTarget },
  buttonSpace: { width: sizes.touchTarget - spacing.small },
  button: { position: "absolute", right: spacing.gutter },
});
