import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { TextButton } from "@/components/TextButton";
import { FormAmountField } from "@/components/forms/AmountField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/FieldRow";
import { useToday } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import { formatAmountText } from "@/lib/money/amountText";
import { INCOMING_PAYMENT_KINDS } from "@/lib/money/payments";

import type { PaymentForm } from "../usePaymentForm";

import { MethodChips } from "./MethodChips";
import { NextDueDateField } from "./NextDueDateField";

export function PaymentFields({ paymentForm }: { paymentForm: PaymentForm }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const today = useToday();
  const { form, maxAmount, kind, hasNextDueDate } = paymentForm;
  const { control, setValue } = form;
  const textPrefix = kind === "refund" ? "payments.form.refund" : "payments.form.payment";

  function fillMaxAmount(): void {
    const text = formatAmountText(maxAmount, language);
    setValue("amount", text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormAmountField
        control={control}
        name="amount"
        label={t("payments.amount")}
        isLarge
        trailing={
          maxAmount > 0 && (
            <TextButton label={t(`${textPrefix}.fillAmount`)} isTinted onPress={fillMaxAmount} />
          )
        }
      />
      {kind !== "refund" && (
        <SegmentedControl
          label={t("payments.form.kind")}
          options={INCOMING_PAYMENT_KINDS.map((value) => ({
            value,
            label: t(`payments.kind.${value}`),
          }))}
          value={kind}
          onChange={(value) => setValue("kind", value, { shouldDirty: true })}
        />
      )}
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <MethodChips
            label={t("payments.methodLabel")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <Controller
          control={control}
          name="paidAt"
          render={({ field, fieldState }) => (
            <DateField
              label={t(`${textPrefix}.date`)}
              value={field.value}
              maximumDate={today}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {hasNextDueDate && (
          <Controller
            control={control}
            name="nextDueDate"
            render={({ field }) => (
              <NextDueDateField value={field.value} onChange={field.onChange} />
            )}
          />
        )}
      </FieldRow>
    </>
  );
}
