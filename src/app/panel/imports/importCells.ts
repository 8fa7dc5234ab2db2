import type { TFunction } from "i18next";

import type { Formatters } from "@/contexts/useFormatters";
import type { Schemas } from "@/lib/api/types";
import { formatPhone } from "@/lib/phones";

export interface ImportCell {
  column: Schemas["ImportColumn"];
  text: string;
}

function buildCell<Value>(
  column: ImportCell["column"],
  value: Value | null,
  formatValue: (value: Value) => string,
): ImportCell | null {
  return value === null || value === "" ? null : { column, text: formatValue(value) };
}

/** Lists the values of a row as the server read them, without the empty ones. */
export function listCells(
  values: Schemas["ImportValues"],
  t: TFunction,
  { formatAmount, formatDate, formatInstant, formatInteger }: Formatters,
): ImportCell[] {
  return [
    buildCell("date", values.date, (date) => formatDate(date, "date")),
    buildCell("session", values.session, (session) => t(`common.session.${session}`)),
    buildCell("hall", values.hallName, String),
    buildCell("status", values.status, (status) => t(`common.bookingStatus.${status}`)),
    buildCell("eventType", values.eventType, (eventType) => t(`common.eventType.${eventType}`)),
    buildCell("guestCount", values.guestCount, formatInteger),
    buildCell("totalAmount", values.totalAmount, formatAmount),
    buildCell("paidAmount", values.paidAmount, formatAmount),
    buildCell("phone", values.phone, formatPhone),
    buildCell("nextDueDate", values.nextDueDate, (date) => formatDate(date, "date")),
    buildCell("optionExpiresAt", values.optionExpiresAt, (instant) =>
      formatInstant(instant, "shortDate"),
    ),
    buildCell("notes", values.notes, String),
  ].filter((cell) => cell !== null);
}
