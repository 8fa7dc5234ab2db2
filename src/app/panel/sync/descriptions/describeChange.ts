import { describeSlot } from "@/app/panel/halls/describeSlot";
import { getCurrentLanguage, i18n } from "@/i18n";
import type { Booking, HallClosure, Payment } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import { formatAmount, formatDate } from "@/lib/formatting";
import type { LocalState } from "@/lib/sync/LocalStore";
import { applyPendingChanges } from "@/lib/sync/applyPendingChanges";
import type { Change, PendingChange } from "@/lib/sync/changes";
import { findBookingId } from "@/lib/sync/syncStates";
import type { Tables } from "@/lib/sync/tables";
import { joinDetails } from "@/lib/text";

import { getChangeKind } from "./changeKinds";
import { describeFields, getClientName } from "./fields";

export interface ChangeDescription {
  /** What was done, such as "New booking". */
  title: string;
  /** The name of the client, hall or package that it was done to. */
  subject: string | undefined;
  details: string[];
}

type StoredState = Pick<LocalState, "serverTables" | "queue">;

/** Unlike the screens' tables, these include records whose create is rejected or delete is queued. */
const getKnownRecords = memoizeByIdentity(({ serverTables, queue }: StoredState) => {
  const creates = queue
    .filter((change) => change.op === "create")
    .map((change): PendingChange => ({ ...change, status: "pending" }));
  return applyPendingChanges(serverTables, creates);
});

export function describeChange(change: Change, state: StoredState): ChangeDescription {
  const tables = getKnownRecords(state);
  return {
    title: i18n.t(`sync.change.${getChangeKind(change)}`),
    subject: findSubject(change, tables),
    details: listDetails(change, tables).filter((line) => line !== undefined),
  };
}

function findSubject(change: Change, tables: Tables): string | undefined {
  const { recordId } = change;
  switch (change.entity) {
    case "halls":
      return tables.halls.get(recordId)?.name;
    case "hallClosures": {
      const hallId = tables.hallClosures.get(recordId)?.hallId;
      return hallId === null ? i18n.t("common.allHalls") : tables.halls.get(hallId ?? "")?.name;
    }
    case "packages":
    case "packagePrices":
      return tables.packages.get(recordId)?.name;
    case "clients":
      return getClientName(tables, recordId);
    default: {
      const booking = tables.bookings.get(findBookingId(change, tables) ?? "");
      const clientId = (booking ?? tables.waitlistEntries.get(recordId))?.clientId;
      return clientId && getClientName(tables, clientId);
    }
  }
}

/** A line is undefined if its record no longer exists. */
function listDetails(change: Change, tables: Tables): (string | undefined)[] {
  switch (change.entity) {
    case "bookings": {
      const booking = tables.bookings.get(change.recordId);
      const slot = booking && describeSlot({ ...booking, ...change.payload }, tables);
      if (change.op === "create") return [slot, describeEvent(change.payload)];
      return [slot, ...describeFields(change.payload, tables)];
    }
    case "waitlistEntries": {
      const entry = tables.waitlistEntries.get(change.recordId);
      return [entry && describeSlot(entry, tables)];
    }
    case "hallClosures": {
      const closure = tables.hallClosures.get(change.recordId);
      return [closure && describePeriod(closure), closure?.reason];
    }
    case "payments": {
      const payment = tables.payments.get(change.recordId);
      const fieldLines = change.op === "update" ? describeFields(change.payload, tables) : [];
      return [payment && describePayment(payment), ...fieldLines];
    }
    case "notifications":
      return [];
    default:
      if (change.op === "update") return describeFields(change.payload, tables);
      return describeFields({ ...change.payload, name: undefined, notes: undefined }, tables);
  }
}

function describeEvent(event: Pick<Booking, "eventType"> & { guestCount: number }): string {
  const guests = i18n.t("common.guestCount", { count: event.guestCount });
  return joinDetails([i18n.t(`common.eventType.${event.eventType}`), guests]);
}

function describePeriod({ dateFrom, dateTo }: HallClosure): string {
  const dates = dateFrom === dateTo ? [dateFrom] : [dateFrom, dateTo];
  return dates.map((date) => formatDate(date, "shortDate", getCurrentLanguage())).join(" – ");
}

function describePayment({ amount, method }: Payment): string {
  const formattedAmount = formatAmount(amount, getCurrentLanguage());
  return joinDetails([formattedAmount, method && i18n.t(`payments.method.${method}`)]);
}
