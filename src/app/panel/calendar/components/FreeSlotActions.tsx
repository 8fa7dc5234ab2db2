import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import type { Slot } from "@/lib/availability/slots";
import { getLatestEventDate } from "@/lib/dates";

/** Returns why the member cannot book on `date`, or null if they can. */
function useRefusalMessage(date: string): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const { isReadOnly, canCreateBooking } = usePermissions();
  if (date < today) return t("calendar.day.past");
  if (date > getLatestEventDate(today)) return t("errors.field.date_too_far");
  if (isReadOnly) return t("calendar.day.readOnly");
  return canCreateBooking ? null : t("calendar.day.notAllowed");
}

export function FreeSlotActions({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const refusalMessage = useRefusalMessage(slot.date);
  const sessionName = t(`common.session.${slot.session}`);

  function openForm(status: "option" | "booked"): void {
    navigation.replace("BookingForm", { defaults: { ...slot, status } });
  }

  if (refusalMessage !== null) {
    return (
      <AppText variant="caption" color="secondaryText">
        {refusalMessage}
      </AppText>
    );
  }
  return (
    <Row gap={spacing.small} align="stretch">
      <Button
        label={t("calendar.day.hold")}
        accessibilityLabel={`${t("calendar.day.hold")}: ${sessionName}`}
        icon={Hourglass}
        variant="option"
        style={styles.button}
        onPress={() => openForm("option")}
      />
      <Button
        label={t("calendar.day.book")}
        accessibilityLabel={`${t("calendar.day.book")}: ${sessionName}`}
        icon={Check}
        style={styles.button}
        onPress={() => openForm("booked")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: 6, paddingHorizontal: spacing.tiny },
});
