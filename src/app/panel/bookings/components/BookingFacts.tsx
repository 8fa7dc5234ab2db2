import type { LucideIcon } from "lucide-react-native";
import Landmark from "lucide-react-native/icons/landmark";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout";
import { SESSION_ICONS } from "@/constants/icons";
import { spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";

/** The booking's session, hall, guest count and package, in a wrapping row. */
export function BookingFacts({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const hall = useTable("halls").get(booking.hallId);
  const menuPackage = useTable("packages").get(booking.packageId ?? "");
  const { session, guestCount } = booking;

  return (
    <Row canWrap style={styles.facts}>
      <Fact icon={SESSION_ICONS[session]} text={t(`common.session.${session}`)} />
      {hall && <Fact icon={Landmark} text={hall.name} />}
      {guestCount !== null && (
        <Fact
          icon={Users}
          text={formatInteger(guestCount)}
          accessibilityLabel={t("common.guestCount", { count: guestCount })}
        />
      )}
      {menuPackage && <Fact icon={Utensils} text={menuPackage.name} />}
    </Row>
  );
}

interface FactProps {
  icon: LucideIcon;
  text: string;
  accessibilityLabel?: string;
}

function Fact({ icon, text, accessibilityLabel }: FactProps): ReactNode {
  return (
    <Row gap={spacing.tiny} align="flex-start" style={styles.fact}>
      <View style={styles.icon}>
        <Icon icon={icon} size={15} color="secondaryText" />
      </View>
      <AppText
        aria-label={accessibilityLabel}
        variant="caption"
        color="secondaryText"
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: spacing.small, columnGap: spacing.gutter },
  fact: { maxWidth: "100%" },
  icon: { paddingTop: 1.5 },
  text: { flexShrink: 1 },
});
