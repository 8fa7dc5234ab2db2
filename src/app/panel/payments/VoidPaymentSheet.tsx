import { zodResolver } from "@hookform/resolvers/zod";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/forms/TextField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { getNetAmount } from "@/lib/money/payments";
import { findVoidRefusal } from "@/lib/money/rules";
import { getMoneySummary } from "@/lib/money/summary";
import type { Change } from "@/lib/sync/changes";
import { buildErrorOption, notesSchema } from "@/lib/validation";

import { BookingSheet, MissingRecordSheet } from "./components/BookingSheet";
import { SummaryRow } from "./components/SummaryRow";
import { usePaymentWithBooking } from "./usePaymentWithBooking";

const voidSchema = z.object({ reason: notesSchema.min(1, buildErrorOption("required")) });

export function VoidPaymentSheet({
  route,
  navigation,
}: PanelScreenProps<"VoidPayment">): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { paymentId } = route.params;
  const records = usePaymentWithBooking(paymentId);
  const tables = useTables();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(voidSchema),
    defaultValues: { reason: "" },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const saveForm = useSaveForm(isDirty);

  async function voidPayment(payload: z.output<typeof voidSchema>): Promise<void> {
    const change: Change = { entity: "payments", op: "update", recordId: paymentId, payload };
    const isSaved = await saveForm([change], { successMessage: t("payments.void.saved") });
    if (isSaved) navigation.goBack();
  }

  if (!records) return <MissingRecordSheet />;
  const { payment, booking } = records;
  const summary = getMoneySummary(tables, booking.id);
  const refusal = findVoidRefusal(payment, summary);
  // This sheet's own void reaches the store before the sheet has closed.
  if (refusal !== null && !isSubmitting && !isSubmitSuccessful) {
    return (
      <BookingSheet title={t("payments.void.refusedTitle")} booking={booking}>
        <Banner tone="danger" icon={CircleAlert} title={t(`payments.void.refusal.${refusal}`)} />
      </BookingSheet>
    );
  }
  return (
    <BookingSheet
      title={t("payments.void.title")}
      booking={booking}
      footer={
        <Button
          label={t("payments.void.confirm")}
          variant="danger"
          isFlexible
          onPress={handleSubmit(voidPayment)}
        />
      }
    >
      <AppText color="secondaryText">{t("payments.void.message")}</AppText>
      <FormTextField
        control={control}
        name="reason"
        label={t("payments.void.reason")}
        placeholder={t("payments.void.reasonPlaceholder")}
        returnKeyType="done"
      />
      <Card isMuted>
        <SummaryRow
          label={t(`payments.kind.${payment.kind}`)}
          value={formatAmount(payment.amount)}
        />
        <SummaryRow
          label={t("payments.void.result")}
          value={formatAmount(summary.paidAmount - getNetAmount(payment))}
          resultColor="text"
        />
      </Card>
    </BookingSheet>
  );
}
