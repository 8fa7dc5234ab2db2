import type { Formatters } from "@/contexts/useFormatters";
import { i18n } from "@/i18n";
import type { Schemas } from "@/lib/api/types";
import type { Tables } from "@/lib/sync/tables";

export type HistoryEntry = Schemas["HistoryEntryRecord"];
type HistoryValues = Schemas["HistoryValues"];

/** The cause of a cancellation is already the entry's action: "cancelled" or "expired". */
type FieldName = Exclude<keyof HistoryValues, "cancellationCause">;

export interface FieldChange {
  label: string;
  /** Null if the field had no value. */
  oldText: string | null;
  newText: string;
}

const FIELD_ORDER: readonly FieldName[] = [
  "status",
  "clientId",
  "date",
  "session",
  "hallId",
  "eventType",
  "guestCount",
  "packageId",
  "optionExpiresAt",
  "totalAmount",
  "nextDueDate",
  "amount",
  "kind",
  "method",
  "paidAt",
  "notes",
  "cancellationReason",
  "voidReason",
];

/** Lists what `entry` changed, in the user's words. */
export function listFieldChanges(
  entry: HistoryEntry,
  tables: Tables,
  formatters: Formatters,
): FieldChange[] {
  const oldTexts = describeValues(entry.oldValues, tables, formatters);
  const newTexts = describeValues(entry.newValues, tables, formatters);
  return FIELD_ORDER.filter((name) => oldTexts[name] !== null || newTexts[name] !== null).map(
    (name) => ({
      label: i18n.t(`history.field.${name}`),
      oldText: oldTexts[name],
      newText: newTexts[name] ?? i18n.t("common.none"),
    }),
  );
}

function describeValues(
  values: HistoryValues,
  { halls, clients, packages }: Tables,
  { formatAmount, formatDate, formatInstant, formatInteger }: Formatters,
): Record<FieldName, string | null> {
  const { t } = i18n;
  const formatDay = (date: string): string => formatDate(date, "shortDate");
  const getName = (record?: { name: string }): string => record?.name ?? t("history.unknownRecord");
  return {
    status: describeValue(values.status, (status) => t(`common.bookingStatus.${status}`)),
    clientId: describeValue(
      values.clientId,
      (id) => clients.get(id)?.name ?? t("common.erasedClient"),
    ),
    date: describeValue(values.date, formatDay),
    session: describeValue(values.session, (session) => t(`common.session.${session}`)),
    hallId: describeValue(values.hallId, (id) => getName(halls.get(id))),
    eventType: describeValue(values.eventType, (type) => t(`common.eventType.${type}`)),
    guestCount: describeValue(values.guestCount, formatInteger),
    packageId: describeValue(values.packageId, (id) => getName(packages.get(id))),
    optionExpiresAt: describeValue(values.optionExpiresAt, (instant) =>
      formatInstant(instant, "shortDayMonth"),
    ),
    totalAmount: describeValue(values.totalAmount, formatAmount),
    nextDueDate: describeValue(values.nextDueDate, formatDay),
    amount: describeValue(values.amount, formatAmount),
    kind: describeValue(values.kind, (kind) => t(`payments.kind.${kind}`)),
    method: describeValue(values.method, (method) => t(`payments.method.${method}`)),
    paidAt: describeValue(values.paidAt, formatDay),
    notes: describeValue(values.notes, String),
    cancellationReason: describeValue(values.cancellationReason, String),
    voidReason: describeValue(values.voidReason, String),
  };
}

function describeValue<Value>(
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): string | null {
  return value === undefined || value === null || value === "" ? null : formatValue(value);
}
