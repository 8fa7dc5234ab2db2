import Plus from "lucide-react-native/icons/plus";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";

/** On a narrower screen, two full labels do not fit side by side. */
const MIN_WIDTH_FOR_FULL_LABELS = 375;

export function CalendarFooter({ hallId }: { hallId: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canCreateBooking } = usePermissions();
  const { width, fontScale } = useWindowDimensions();
  const hasShortLabels = width / fontScale < MIN_WIDTH_FOR_FULL_LABELS && canCreateBooking;

  return (
    <>
      <Button
        label={t(hasShortLabels ? "calendar.shareFreeDaysShort" : "calendar.shareFreeDays")}
        accessibilityLabel={t("calendar.shareFreeDays")}
        icon={Share2}
        variant="secondary"
        style={styles.button}
        onPress={() => navigation.navigate("ShareFreeDays", { hallId })}
      />
      {canCreateBooking && (
        <Button
          label={t(hasShortLabels ? "calendar.newBookingShort" : "calendar.newBooking")}
          accessibilityLabel={t("calendar.newBooking")}
          icon={Plus}
          style={styles.button}
          onPress={() =>
            navigation.navigate("BookingForm", { defaults: hallId === null ? {} : { hallId } })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch", paddingHorizontal: spacing.tiny },
});
