import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelParamList, PanelScreenProps } from "@/app/navigation/routes";
import { ClientPicker } from "@/app/panel/clients/components/ClientPicker";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { FormTextField } from "@/components/forms/TextField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MissingRecordState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";

import { BookingFormFooter } from "./components/BookingFormFooter";
import { EventFields } from "./components/EventFields";
import { PackageField } from "./components/PackageField";
import { PriceSection } from "./components/PriceSection";
import { SlotConflictNotice } from "./components/SlotConflictNotice";
import { SlotFields } from "./components/SlotFields";
import { StatusFields } from "./components/StatusFields";
import { useBookingForm } from "./useBookingForm";

type FormMode = "create" | "edit" | "reinstate" | "correct";

export function BookingFormScreen({
  route,
  navigation,
}: PanelScreenProps<"BookingForm">): ReactNode {
  const { t } = useTranslation();
  const { canCreateBooking, canEditBooking, isReadOnly } = usePermissions();
  const { form, draftContext, rejectedChange, buildChanges } = useBookingForm(route.params);
  const saveForm = useSaveForm(form.formState.isDirty);
  const { bookingId, initialBooking } = draftContext;
  const mode = getFormMode(route.params);
  const canSave = initialBooking ? canEditBooking : canCreateBooking;

  const saveBooking = form.handleSubmit(async (values) => {
    const { date, hallId, status } = values;
    const isSaved = await saveForm(buildChanges(values), {
      successMessage: t(
        status === "option" ? "bookingForm.optionSaved" : "bookingForm.bookingSaved",
      ),
      rejectedChangeId: rejectedChange?.id,
    });
    if (!isSaved) return;
    if (mode === "create")
      navigation.popTo("Main", { screen: "Calendar", params: { date, hallId } });
    else navigation.goBack();
  });

  async function openWaitlistForm(): Promise<void> {
    const { hallId, date, session, client, eventType, guestCount, notes } = form.getValues();
    // Saving no changes lifts the discard guard: the input continues in the waitlist form.
    if (!(await saveForm([]))) return;
    navigation.replace("WaitlistForm", {
      slot: { hallId, date, session },
      draft: { client, eventType, guestCount, notes },
    });
  }

  if (route.params.bookingId !== undefined && !initialBooking) {
    return (
      <Screen title={t(`bookingForm.title.${mode}`)} leadingButton="close">
        <MissingRecordState onBack={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`bookingForm.title.${mode}`)}
      leadingButton="close"
      toolbar={
        !canSave && (
          <Banner
            tone="danger"
            icon={Lock}
            title={t(isReadOnly ? "errors.request.trial_expired" : "errors.request.forbidden")}
          />
        )
      }
      footer={
        canSave && <BookingFormFooter form={form} bookingId={bookingId} onSave={saveBooking} />
      }
    >
      <ScreenScroll>
        <RejectionBanner change={rejectedChange} />
        <Controller
          control={form.control}
          name="client"
          render={({ field, fieldState }) => (
            <ClientPicker
              value={field.value}
              onChange={field.onChange}
              isInvalid={fieldState.invalid}
            />
          )}
        />
        <Card>
          {initialBooking?.status !== "completed" && <SlotFields form={form} />}
          <SlotConflictNotice
            form={form}
            draftContext={draftContext}
            onOpenWaitlist={canSave && !initialBooking ? openWaitlistForm : undefined}
          />
          <EventFields form={form} />
          <PackageField form={form} />
          <StatusFields form={form} initialBooking={initialBooking} />
        </Card>
        {/* A rejected booking's price and deposit are still queued, and follow its correction. */}
        {mode !== "correct" && <PriceSection form={form} bookingId={bookingId} />}
        <Card>
          <FormTextField
            control={form.control}
            name="notes"
            label={t("common.notes")}
            placeholder={t("bookingForm.notesPlaceholder")}
            multiline
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

function getFormMode({
  bookingId,
  defaults,
  rejectedChangeId,
}: PanelParamList["BookingForm"]): FormMode {
  if (rejectedChangeId !== undefined) return "correct";
  if (bookingId === undefined) return "create";
  return defaults?.status ? "reinstate" : "edit";
}
