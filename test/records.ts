/** Builders of records. With their defaults they describe one business with one hall and client. */

import { randomUUID } from "node:crypto";

import type {
  Booking,
  BookingMoney,
  Business,
  Client,
  Hall,
  HallClosure,
  Member,
  Notification,
  Offer,
  Package,
  PackagePrice,
  Payment,
  ReminderSetting,
  WaitlistEntry,
} from "@/lib/api/types";
import type { Credentials } from "@/lib/auth/authStore";
import type { Change, DeliveryState, PendingChange } from "@/lib/sync/changes";
import { createPendingChange } from "@/lib/sync/queue";
import { addRecords, createEmptyTables, type RecordLists, type Tables } from "@/lib/sync/tables";

/** Tuesday 8 June 2027, 12:00 in Istanbul. */
export const NOW = Date.parse("2027-06-08T09:00:00Z");
export const TODAY = "2027-06-08";

export const BUSINESS_ID = "10000000-0000-4000-8000-000000000000";
export const MEMBER_ID = "20000000-0000-4000-8000-000000000000";
export const HALL_ID = "30000000-0000-4000-8000-000000000000";
export const CLIENT_ID = "40000000-0000-4000-8000-000000000000";
export const BOOKING_ID = "50000000-0000-4000-8000-000000000000";
export const PACKAGE_ID = "60000000-0000-4000-8000-000000000000";

const CREATED_AT = "2027-06-05T09:00:00Z";
const USER = {
  id: "70000000-0000-4000-8000-000000000000",
  name: "Ayşe Yılmaz",
  email: "ayse@example.com",
};

function buildBaseRecord(id: string = randomUUID()) {
  return {
    id,
    businessId: BUSINESS_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
  };
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: BUSINESS_ID,
    name: "Lale Davet",
    phone: null,
    address: "",
    logoId: null,
    createdAt: CREATED_AT,
    trialEndsAt: "2027-06-20T09:00:00Z",
    status: "trial",
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildBaseRecord(MEMBER_ID),
    userId: USER.id,
    name: USER.name,
    email: USER.email,
    role: "owner",
    canCreateBooking: true,
    canEditBooking: true,
    canCancelBooking: true,
    canManagePackages: true,
    ...overrides,
  };
}

export function buildCredentials(overrides: Partial<Credentials> = {}): Credentials {
  return {
    token: "token",
    memberId: MEMBER_ID,
    user: { ...USER, language: "en", hasPassword: true },
    isPushEnabled: false,
    publicBaseUrl: "https://telli.example",
    supportEmail: "support@telli.example",
    ...overrides,
  };
}

export function buildReminderSetting(overrides: Partial<ReminderSetting> = {}): ReminderSetting {
  return {
    ...buildBaseRecord(MEMBER_ID),
    memberId: MEMBER_ID,
    eventLeadDays: 2,
    paymentLeadDays: 1,
    optionLeadHours: 48,
    ...overrides,
  };
}

export function buildHall(overrides: Partial<Hall> = {}): Hall {
  return {
    ...buildBaseRecord(HALL_ID),
    name: "Kristal",
    capacity: 600,
    sessions: ["day", "evening"],
    archived: false,
    ...overrides,
  };
}

export function buildHallClosure(overrides: Partial<HallClosure> = {}): HallClosure {
  return {
    ...buildBaseRecord(),
    hallId: HALL_ID,
    dateFrom: "2027-06-14",
    dateTo: "2027-06-16",
    sessions: ["day", "evening"],
    reason: "Repairs",
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    ...buildBaseRecord(CLIENT_ID),
    name: "İlknur Işık",
    phone: "+905420001122",
    notes: "",
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    ...buildBaseRecord(BOOKING_ID),
    hallId: HALL_ID,
    clientId: CLIENT_ID,
    date: "2027-06-20",
    session: "evening",
    eventType: "wedding",
    packageId: null,
    guestCount: 400,
    status: "booked",
    optionExpiresAt: null,
    notes: "",
    cancellationCause: null,
    cancellationReason: "",
    ...overrides,
  };
}

export function buildWaitlistEntry(overrides: Partial<WaitlistEntry> = {}): WaitlistEntry {
  const { hallId, clientId, date, session, eventType, guestCount, notes } = buildBooking();
  return {
    ...buildBaseRecord(),
    hallId,
    clientId,
    date,
    session,
    eventType,
    guestCount,
    notes,
    ...overrides,
  };
}

export function buildBookingMoney(overrides: Partial<BookingMoney> = {}): BookingMoney {
  const bookingId = overrides.bookingId ?? BOOKING_ID;
  return {
    ...buildBaseRecord(bookingId),
    bookingId,
    totalAmount: 100_000_00,
    nextDueDate: null,
    isRefundDecided: false,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    ...buildBaseRecord(),
    bookingId: BOOKING_ID,
    amount: 30_000_00,
    paidAt: "2027-06-05",
    kind: "deposit",
    method: "cash",
    isOpening: false,
    receiptNumber: 1,
    voidedAt: null,
    voidReason: "",
    ...overrides,
  };
}

export function buildPackage(overrides: Partial<Package> = {}): Package {
  return {
    ...buildBaseRecord(PACKAGE_ID),
    name: "Altın Menü",
    items: ["Ordövr tabağı", "Kuzu tandır", "Düğün pastası"],
    notes: "",
    archived: false,
    ...overrides,
  };
}

export function buildPackagePrice(overrides: Partial<PackagePrice> = {}): PackagePrice {
  const packageId = overrides.packageId ?? PACKAGE_ID;
  return { ...buildBaseRecord(packageId), packageId, pricePerGuest: 950_00, ...overrides };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const { id, name, items, notes } = buildPackage();
  return {
    ...buildBaseRecord(),
    clientId: CLIENT_ID,
    bookingId: null,
    packageIds: [id],
    packages: [{ id, name, items, notes, pricePerGuest: 950_00 }],
    showPrices: true,
    language: "en",
    token: "a".repeat(32),
    expiresAt: "2027-07-05T09:00:00Z",
    revokedAt: null,
    chosenPackageId: null,
    chosenAt: null,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    ...buildBaseRecord(),
    memberId: MEMBER_ID,
    kind: "option_expired",
    bookingId: BOOKING_ID,
    offerId: null,
    waitlistEntryId: null,
    optionExpiresAt: null,
    isRead: false,
    ...overrides,
  };
}

export function buildPendingChange(
  change: Change,
  deliveryState: Partial<DeliveryState> = {},
): PendingChange {
  return { ...createPendingChange(change, randomUUID(), NOW), ...deliveryState };
}

/** A list in `recordLists` replaces that entity's default records. */
export function buildTables(recordLists: RecordLists = {}): Tables {
  const tables = createEmptyTables();
  addRecords(tables, {
    businesses: [buildBusiness()],
    members: [buildMember()],
    reminderSettings: [buildReminderSetting()],
    halls: [buildHall()],
    clients: [buildClient()],
    ...recordLists,
  });
  return tables;
}
