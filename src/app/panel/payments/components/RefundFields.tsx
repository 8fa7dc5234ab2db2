import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { AmountField } from "@/components/forms/AmountField";
import { Field } from "@/components/forms/Field";
import { useFormatters } from "@/contexts/useFormatters";

import { getRefundAmount, REFUND_CHOICES, type RefundInput } from "../refundForm";
import { useMoneySummary } from "../useMoneySummary";

import { MethodChips } from "./MethodChips";
import { SummaryRow } from "./SummaryRow";

interface RefundFieldsProps {
  bookingId: string;
  value: RefundInput;
  onChange: (value: RefundInput) => void;
  errors?: Partial<Record<keyof RefundInput, { message?: string }>>;
}

/** Asks what a cancellation refunds. Renders nothing unless the device knows of money held. */
export function RefundFields({ bookingId, value, onChange, errors }: RefundFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { paidAmount } = useMoneySummary(bookingId);
  if (paidAmount <= 0) return null;

  const question = t("payments.refund.question", { amount: formatAmount(paidAmount) });
  const refundAmount = getRefundAmount(value, paidAmount);
  return (
    <>
      <Field label={question} error={errors?.choice?.message}>
        <SegmentedControl
          label={question}
          options={REFUND_CHOICES.map((choice) => ({
            value: choice,
            label: t(`payments.refund.choice.${choice}`),
          }))}
          value={value.choice}
          onChange={(choice) => onChange({ ...value, choice })}
        />
      </Field>
      {value.choice === "part" && (
        <AmountField
          label={t("payments.refund.amount")}
          value={value.amount}
          onChange={(amount) => onChange({ ...value, amount })}
          error={errors?.amount?.message}
          autoFocus
        />
      )}
      {(value.choice === "part" || value.choice === "all") && (
        <MethodChips
          label={t("payments.refund.method")}
          value={value.method}
          onChange={(method) => onChange({ ...value, method })}
        />
      )}
      {value.choice !== "undecided" && refundAmount <= paidAmount && (
        <Card isMuted>
          <SummaryRow label={t("payments.refund.refunded")} value={formatAmount(refundAmount)} />
          <SummaryRow
            label={t("payments.refund.kept")}
            value={formatAmount(paidAmount - refundAmount)}
            resultColor="text"
          />
        </Card>
      )}
    </>
  );
}
