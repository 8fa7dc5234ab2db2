import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { formatAmountText, parseAmount } from "@/lib/money/amountText";
import { buildMoneyChanges, buildPaymentChange } from "@/lib/money/changes";
import type { PaymentKind } from "@/lib/money/payments";
import { suggestPaymentKind } from "@/lib/money/rules";
import { type Change, type PendingChange, pickChangedFields } from "@/lib/sync/changes";

import { buildPaymentSchema, type PaymentInput, type PaymentOutput } from "./paymentForm";
import { useIsCancelled } from "./useIsCancelled";
import { useMoneySummary } from "./useMoneySummary";

interface PaymentFormOptions {
  booking: Booking;
  isRefund: boolean;
  rejectedChange: PendingChange | undefined;
}

export interface PaymentForm {
  form: UseFormReturn<PaymentInput, unknown, PaymentOutput>;
  maxAmount: number;
  /** The typed amount, or 0 if it is unreadable, above `maxAmount` or already saved. */
  acceptedAmount: number;
  kind: PaymentKind;
  /** False when nothing would be left to pay, and for a refund. */
  hasNextDueDate: boolean;
  buildChanges: (values: PaymentOutput) => Change[];
}

export function usePaymentForm({
  booking,
  isRefund,
  rejectedChange,
}: PaymentFormOptions): PaymentForm {
  const { device } = useServices();
  const { language } = useFormatters();
  const today = useToday();
  const bookingId = booking.id;
  const summary = useMoneySummary(bookingId);
  const isCancelled = useIsCancelled(booking);
  // Kept from when the form opened, so that another phone's change is not sent back as an edit.
  const [initialSummary] = useState(summary);
  const [paymentId] = useState(() => rejectedChange?.recordId ?? device.generateId());
  const isSaved = useTable("payments").has(paymentId);
  const isCorrection = rejectedChange?.entity === "payments" && rejectedChange.op === "create";
  const rejectedFields = isCorrection ? rejectedChange.payload : undefined;
  const maxAmount = isRefund ? summary.paidAmount : (summary.balance ?? 0);

  const form = useForm({
    resolver: zodResolver(buildPaymentSchema({ isRefund, maxAmount, today })),
    mode: "onChange",
    errors: useRejectedFieldErrors(rejectedChange),
    defaultValues: {
      amount: formatAmountText(rejectedFields?.amount ?? null, language),
      kind: isRefund ? "refund" : (rejectedFields?.kind ?? null),
      method: rejectedFields?.method ?? "cash",
      paidAt: rejectedFields?.paidAt ?? today,
      nextDueDate: initialSummary.nextDueDate,
    },
  });
  const [amountText, chosenKind] = useWatch({ control: form.control, name: ["amount", "kind"] });
  const typedAmount = parseAmount(amountText) ?? 0;
  const kind = chosenKind ?? suggestPaymentKind(typedAmount, summary);
  const hasNextDueDate = !isRefund && !isCancelled && typedAmount !== maxAmount;

  function buildChanges({ amount, method, paidAt, nextDueDate }: PaymentOutput): Change[] {
    return [
      buildPaymentChange(paymentId, { bookingId, amount, paidAt, kind, method }),
      ...buildMoneyChanges(bookingId, {
        ...(hasNextDueDate && pickChangedFields(initialSummary, { nextDueDate })),
        ...(isRefund && isCancelled && { isRefundDecided: true }),
      }),
    ];
  }

  const acceptedAmount = isSaved || typedAmount > maxAmount ? 0 : typedAmount;
  return { form, maxAmount, acceptedAmount, kind, hasNextDueDate, buildChanges };
}
