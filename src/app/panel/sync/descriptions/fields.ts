import { getCurrentLanguage, i18n } from "@/i18n";
import { sync } from "@/i18n/en/sync";
import { describeFieldError } from "@/i18n/errorMessages";
import type { RequestFailure } from "@/lib/api/errors";
import type { HallSession, Schemas } from "@/lib/api/types";
import { formatAmount, formatDate, formatInstant, formatInteger } from "@/lib/formatting";
import { formatPhone } from "@/lib/phones";
import type { Tables } from "@/lib/sync/tables";

type FieldName = keyof typeof sync.field;

type Fields = Schemas["HallUpdate"] &
  Schemas["ClientUpdate"] &
  Schemas["BookingUpdate"] &
  Schemas["PackageUpdate"] &
  Schemas["BookingMoneyUpdate"] &
  Schemas["ReminderSettingUpdate"] &
  Partial<Schemas["PackagePriceUpdate"] & Schemas["PaymentVoid"]>;

export function getClientName(tables: Tables, clientId: string): string {
  return tables.clients.get(clientId)?.name ?? i18n.t("common.erasedClient");
}

/** Returns a line such as "Guests: 250" for each field. A slot and a status are described elsewhere. */
export function describeFields(fields: Fields, tables: Tables): string[] {
  const language = getCurrentLanguage();
  const formatCount = (count: number): string => formatInteger(count, language);
  const formatPrice = (amount: number): string => formatAmount(amount, language);
  return [
    describeField("name", fields.name),
    describeField("phone", fields.phone, formatPhone),
    describeField("capacity", fields.capacity, formatCount),
    describeField("sessions", fields.sessions, formatSessions),
    describeField("clientId", fields.clientId, (id) => getClientName(tables, id)),
    describeField("eventType", fields.eventType, (type) => i18n.t(`common.eventType.${type}`)),
    describeField("packageId", fields.packageId, (id) => tables.packages.get(id)?.name ?? ""),
    describeField("guestCount", fields.guestCount, formatCount),
    describeField("optionExpiresAt", fields.optionExpiresAt, (instant) =>
      formatInstant(instant, "dayMonth", language),
    ),
    describeField("items", fields.items, (items) => items.join(", ")),
    describeField("pricePerGuest", fields.pricePerGuest, formatPrice),
    describeField("totalAmount", fields.totalAmount, formatPrice),
    describeField("nextDueDate", fields.nextDueDate, (date) => formatDate(date, "date", language)),
    describeField("eventLeadDays", fields.eventLeadDays),
    describeField("paymentLeadDays", fields.paymentLeadDays),
    describeField("optionLeadHours", fields.optionLeadHours),
    describeField("reason", fields.reason ?? fields.cancellationReason),
    describeField("notes", fields.notes),
  ].filter((line) => line !== null);
}

export function describeFieldErrors({ fieldErrors }: RequestFailure): string[] {
  return Object.entries(fieldErrors ?? {}).map(([path, fieldError]) => {
    // The path of a list item's error ends with its index, as in "items.2".
    const [name = ""] = path.split(".");
    const message = describeFieldError(fieldError);
    return isFieldName(name) ? addLabel(name, message) : message;
  });
}

function describeField<Value>(
  name: FieldName,
  value: Value | null | undefined,
  formatValue: (value: Value) => string = String,
): string | null {
  if (value === undefined) return null;
  const text = value === null ? "" : formatValue(value);
  return addLabel(name, text || i18n.t("common.none"));
}

function addLabel(name: FieldName, text: string): string {
  return `${i18n.t(`sync.field.${name}`)}: ${text}`;
}

function isFieldName(name: string): name is FieldName {
  return name in sync.field;
}

function formatSessions(sessions: HallSession[]): string {
  return sessions.map((session) => i18n.t(`common.session.${session}`)).join(", ");
}
