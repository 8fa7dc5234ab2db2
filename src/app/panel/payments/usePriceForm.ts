import { useState } from "react";

import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import type { Schemas } from "@/lib/api/types";
import { formatAmountText } from "@/lib/money/amountText";
import { buildMoneyChanges, buildPaymentChange } from "@/lib/money/changes";
import { type Change, pickChangedFields } from "@/lib/sync/changes";

import { buildPriceSchema, type PriceInput, type PriceOutput, type PriceSchema } from "./priceForm";
import { useMoneySummary } from "./useMoneySummary";

interface PriceForm {
  schema: PriceSchema;
  defaultValue: PriceInput;
  /** The changes depend on the booking, so they are queued after its creation. */
  buildChanges: (price: PriceOutput) => Change[];
}

/** Connects `PriceFields` to a form. `bookingId` may belong to a booking that is not saved yet. */
export function usePriceForm(
  bookingId: string,
  rejectedFields: Schemas["BookingMoneyUpdate"] = {},
): PriceForm {
  const { device } = useServices();
  const { language } = useFormatters();
  const today = useToday();
  const isNewBooking = !useTable("bookings").has(bookingId);
  const summary = useMoneySummary(bookingId);
  // Kept from when the form opened, so that another phone's change is not sent back as an edit.
  const [initialSummary] = useState(summary);
  const [depositId] = useState(() => device.generateId());
  const initialFields = { ...initialSummary, ...rejectedFields };

  function buildChanges(price: PriceOutput): Change[] {
    const { totalAmount, nextDueDate, depositAmount, depositMethod } = price;
    const changedFields = pickChangedFields(initialSummary, { totalAmount, nextDueDate });
    const changes = buildMoneyChanges(bookingId, changedFields);
    if (depositAmount === null || depositAmount === 0) return changes;
    const depositChange = buildPaymentChange(price.depositId, {
      bookingId,
      amount: depositAmount,
      paidAt: today,
      kind: "deposit",
      method: depositMethod,
    });
    return [...changes, depositChange];
  }

  return {
    schema: buildPriceSchema(summary, initialSummary.totalAmount),
    defaultValue: {
      totalAmount: formatAmountText(initialFields.totalAmount, language),
      isTotalAutomatic: isNewBooking,
      depositAmount: "",
      depositId,
      depositMethod: "cash",
      nextDueDate: initialFields.nextDueDate,
    },
    buildChanges,
  };
}
