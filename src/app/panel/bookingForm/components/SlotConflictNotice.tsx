import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import type { Slot } from "@/lib/availability/slots";
import { listAlternativeSlots } from "@/lib/bookings/alternatives";
import type { DraftContext } from "@/lib/bookings/draft";
import { findSlotConflict } from "@/lib/bookings/validation";

import { type BookingForm, DEPENDENT_FIELDS, guestCountSchema } from "../bookingForm";

import { AlternativeChips } from "./AlternativeChips";

interface SlotConflictNoticeProps {
  form: BookingForm;
  draftContext: DraftContext;
  /** Offered for a slot that another client holds. */
  onOpenWaitlist?: () => Promise<void>;
}

/** Shows who or what holds the chosen slot, and the ways out. Renders nothing for a free slot. */
export function SlotConflictNotice({
  form,
  draftContext,
  onOpenWaitlist,
}: SlotConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [hallId, date, session, status, guestCountText] = useWatch({
    control: form.control,
    name: ["hallId", "date", "session", "status", "guestCount"],
  });
  const conflict = findSlotConflict({ hallId, date, session, status }, draftContext);
  if (!conflict) return null;

  const { tables, now } = draftContext;
  const guestCount = guestCountSchema.safeParse(guestCountText).data ?? null;
  const isClosed = conflict.status === "closed";
  const cause = isClosed
    ? conflict.closure.reason
    : tables.clients.get(conflict.booking.clientId)?.name;

  function selectSlot(slot: Slot): void {
    form.setValue("hallId", slot.hallId, { shouldDirty: true });
    form.setValue("session", slot.session, { shouldDirty: true });
    if (form.getFieldState("session").invalid) void form.trigger(DEPENDENT_FIELDS);
  }

  return (
    <>
      <Banner
        tone={conflict.status === "option" ? "option" : "danger"}
        icon={TriangleAlert}
        title={t(`bookingForm.conflict.${conflict.status}`)}
        message={cause}
      />
      <AlternativeChips
        slots={listAlternativeSlots(tables, { date, session, guestCount }, now)}
        onSelect={selectSlot}
      />
      {onOpenWaitlist && !isClosed && (
        <Button
          label={t("waitlist.add")}
          icon={UserPlus}
          variant="secondary"
          onPress={onOpenWaitlist}
        />
      )}
      <Divider />
    </>
  );
}
