import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Booking = Schemas["BookingRecord"];
export type BookingMoney = Schemas["BookingMoneyRecord"];
export type BookingStatus = Schemas["BookingStatus"];
export type Business = Schemas["BusinessRecord"];
export type Client = Schemas["ClientRecord"];
export type ErrorCode = Schemas["ErrorCode"];
export type EventType = Schemas["EventType"];
export type FieldError = Schemas["FieldError"];
export type Hall = Schemas["HallRecord"];
export type HallClosure = Schemas["HallClosureRecord"];
export type HallSession = Schemas["HallSession"];
export type Language = Schemas["Language"];
export type Member = Schemas["MemberRecord"];
export type Notification = Schemas["NotificationRecord"];
export type Offer = Schemas["OfferRecord"];
export type Package = Schemas["PackageRecord"];
export type PackagePrice = Schemas["PackagePriceRecord"];
export type Payment = Schemas["PaymentRecord"];
export type ReminderSetting = Schemas["ReminderSettingRecord"];
export type WaitlistEntry = Schemas["WaitlistEntryRecord"];
