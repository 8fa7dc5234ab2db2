import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { SectionTitle } from "@/components/SectionTitle";
import { Touchable } from "@/components/Touchable";
import { Column, Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { useNow, useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import type { Slot } from "@/lib/availability/slots";
import { getWaitlist } from "@/lib/waitlist/entries";

import { WaitlistEntryRow } from "./WaitlistEntryRow";

interface SlotWaitlistProps {
  slot: Slot;
  /** Renders the last section of a sheet's card instead of a card, and forms replace the sheet. */
  isInSheet?: boolean;
}

/** Who is waiting for `slot`. Renders nothing if it is past, or if nobody waits or can be added. */
export function SlotWaitlist({ slot, isInSheet }: SlotWaitlistProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canEditClients } = usePermissions();
  const today = useToday();
  const waitlist = getWaitlist(useTables(), slot, useNow());
  const { slotState, entries } = waitlist;
  const canAdd = canEditClients && "booking" in slotState;
  if (slot.date < today || (entries.length === 0 && !canAdd)) return null;

  function openForm(): void {
    if (isInSheet) navigation.replace("WaitlistForm", { slot: waitlist.slot });
    else navigation.navigate("WaitlistForm", { slot: waitlist.slot });
  }

  const content = (
    <Column gap={spacing.small}>
      <Row justify="space-between">
        <SectionTitle title={t("waitlist.title")} />
        {canAdd && (
          <Touchable aria-label={t("waitlist.add")} onPress={openForm} style={styles.addButton}>
            <Icon icon={UserPlus} size={16} color="action" />
            <AppText variant="label" color="action">
              {t("waitlist.addShort")}
            </AppText>
          </Touchable>
        )}
      </Row>
      {entries.map((entry) => (
        <WaitlistEntryRow
          key={entry.id}
          entry={entry}
          isSlotFree={slotState.status === "free"}
          isInSheet={isInSheet}
        />
      ))}
    </Column>
  );

  if (!isInSheet) return <Card>{content}</Card>;
  return (
    <Column gap={spacing.card}>
      <Divider />
      {content}
    </Column>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.gutter,
    paddingLeft: spacing.gutter,
  },
});
