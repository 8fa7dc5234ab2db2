import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ClientChoice } from "@/app/panel/clients/clientChoice";
import type { Booking, EventType } from "@/lib/api/types";
import type { Slot } from "@/lib/availability/slots";

export type DrawerParamList = {
  /** Shows the month of `date`, and selects the hall. */
  Calendar: { date: string; hallId: string } | undefined;
  FindDate: undefined;
  Bookings: undefined;
  Waitlist: undefined;
  Clients: undefined;
  Packages: undefined;
  Offers: undefined;
  Payments: undefined;
  Team: undefined;
  Settings: undefined;
};

/** With this parameter a form starts from a rejected change's values, and saving replaces it. */
interface CorrectionParams {
  rejectedChangeId?: string;
}

export interface BookingDefaults extends Partial<
  Slot & Pick<Booking, "clientId" | "eventType" | "guestCount" | "packageId" | "notes">
> {
  status?: "option" | "booked";
}

/** What was typed into the booking form before its slot turned out to be taken. */
interface WaitlistDraft {
  client: ClientChoice;
  eventType: EventType;
  guestCount: string;
  notes: string;
}

/** A form creates a record when its id is absent. A `hallId` of null means all halls. */
export type PanelParamList = {
  FirstSync: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;

  Day: { date: string; hallId: string | null };
  ShareFreeDays: { hallId: string | null };
  MoveBooking: { bookingId: string };

  BookingForm: { bookingId?: string; defaults?: BookingDefaults } & CorrectionParams;
  BookingDetail: { bookingId: string };
  CancelBooking: { bookingId: string };
  BookingHistory: { bookingId: string };
  WaitlistForm: { slot: Slot; draft?: WaitlistDraft } & CorrectionParams;

  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string } & CorrectionParams;

  BookingPrice: { bookingId: string } & CorrectionParams;
  PaymentForm: { bookingId: string; isRefund?: boolean } & CorrectionParams;
  PaymentDetail: { paymentId: string };
  VoidPayment: { paymentId: string };

  PackageEditor: { packageId?: string; sourcePackageId?: string } & CorrectionParams;
  SendOffer: { clientId?: string; bookingId?: string; packageIds?: string[] };
  OfferDetail: { offerId: string };

  PendingChanges: undefined;
  Notifications: undefined;
  MemberDetail: { memberId: string };
  InviteStaff: undefined;

  Halls: undefined;
  HallForm: { hallId?: string; defaultName?: string } & CorrectionParams;
  Closures: undefined;
  ClosureForm: { hallId?: string | null; date?: string } & CorrectionParams;
  BusinessProfile: undefined;
  ContractTerms: undefined;
  Import: undefined;

  Account: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type PanelScreenProps<Name extends keyof PanelParamList> = NativeStackScreenProps<
  PanelParamList,
  Name
>;

export function usePanelNavigation(): NativeStackNavigationProp<PanelParamList> {
  return useNavigation<NativeStackNavigationProp<PanelParamList>>();
}
