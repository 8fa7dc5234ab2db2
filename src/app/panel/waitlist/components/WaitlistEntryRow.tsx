import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EventCaption } from "@/app/panel/bookings/components/EventCaption";
import { useClientName } from "@/app/panel/clients/useClientName";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { ExpandableText } from "@/components/ExpandableText";
import { IconButton } from "@/components/IconButton";
import { TextButton } from "@/components/TextButton";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";

import { type EntryOptions, useEntryActions } from "../useEntryActions";

export function WaitlistEntryRow(options: EntryOptions): ReactNode {
  const { t } = useTranslation();
  const { id, clientId, eventType, guestCount, notes } = options.entry;
  const name = useClientName(clientId);
  const { canBook, openBookingForm, openMenu } = useEntryActions(options);

  return (
    <Row gap={spacing.tiny} align="flex-start">
      <Column gap={0} isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <EventCaption eventType={eventType} guestCount={guestCount} />
        {notes !== "" && <ExpandableText text={notes} variant="caption" />}
        <Row>
          <SyncBadge recordId={id} />
        </Row>
      </Column>
      {canBook && (
        <TextButton
          label={t("waitlist.book")}
          accessibilityLabel={t("waitlist.bookClient", { name })}
          isTinted
          onPress={() => openBookingForm("booked")}
        />
      )}
      <IconButton icon={Ellipsis} label={t("waitlist.entryActions", { name })} onPress={openMenu} />
    </Row>
  );
}
