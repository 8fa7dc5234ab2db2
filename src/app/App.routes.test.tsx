// Mounting the app is slow, so the tests of one role share it.
import "@testing-library/react-native/dont-cleanup-after-each";

import { getFocusedRouteNameFromRoute, StackActions } from "@react-navigation/native";
import { act, cleanup } from "@testing-library/react-native";

import { INVITE, STAFF_MEMBER } from "@test/accountRecords";
import { buildPricedRecords, PAYMENT_ID } from "@test/moneyRecords";
import {
  BOOKING_ID,
  buildHallClosure,
  buildMember,
  buildNotification,
  buildOffer,
  buildPackage,
  buildPackagePrice,
  buildWaitlistEntry,
  CLIENT_ID,
  HALL_ID,
  PACKAGE_ID,
} from "@test/records";
import { renderApp } from "@test/renderApp";

import { DRAWER_ENTRIES } from "./navigation/drawerEntries";
import type { PanelParamList } from "./navigation/routes";

/** Every start passes through FirstSync, and the drawer's routes cover Main. */
type StackRouteName = Exclude<keyof PanelParamList, "FirstSync" | "Main">;
type RouteTable = {
  [Name in StackRouteName]: { params?: PanelParamList[Name]; isOwnerOnly?: boolean };
};

const OFFER = buildOffer();
const SLOT = { hallId: HALL_ID, date: "2027-06-20", session: "evening" } as const;

const STACK_ROUTES: RouteTable = {
  Day: { params: { date: SLOT.date, hallId: HALL_ID } },
  ShareFreeDays: { params: { hallId: HALL_ID } },
  MoveBooking: { params: { bookingId: BOOKING_ID } },
  BookingForm: { params: {} },
  BookingDetail: { params: { bookingId: BOOKING_ID } },
  CancelBooking: { params: { bookingId: BOOKING_ID } },
  BookingHistory: { params: { bookingId: BOOKING_ID } },
  WaitlistForm: { params: { slot: SLOT } },
  ClientDetail: { params: { clientId: CLIENT_ID } },
  ClientForm: { params: { clientId: CLIENT_ID } },
  BookingPrice: { params: { bookingId: BOOKING_ID }, isOwnerOnly: true },
  PaymentForm: { params: { bookingId: BOOKING_ID }, isOwnerOnly: true },
  PaymentDetail: { params: { paymentId: PAYMENT_ID }, isOwnerOnly: true },
  VoidPayment: { params: { paymentId: PAYMENT_ID }, isOwnerOnly: true },
  PackageEditor: { params: { packageId: PACKAGE_ID } },
  SendOffer: { params: { clientId: CLIENT_ID }, isOwnerOnly: true },
  OfferDetail: { params: { offerId: OFFER.id }, isOwnerOnly: true },
  PendingChanges: {},
  Notifications: {},
  MemberDetail: { params: { memberId: STAFF_MEMBER.id }, isOwnerOnly: true },
  InviteStaff: { isOwnerOnly: true },
  Halls: {},
  HallForm: { params: { hallId: HALL_ID }, isOwnerOnly: true },
  Closures: {},
  ClosureForm: { params: {}, isOwnerOnly: true },
  BusinessProfile: { isOwnerOnly: true },
  ContractTerms: { isOwnerOnly: true },
  Import: { isOwnerOnly: true },
  Account: {},
  ChangePassword: {},
  Devices: {},
  Privacy: {},
  DeleteAccount: {},
};

const sharedRecords = {
  bookings: buildPricedRecords().bookings,
  hallClosures: [buildHallClosure()],
  notifications: [buildNotification()],
  packages: [buildPackage()],
  waitlistEntries: [buildWaitlistEntry()],
};
const recordsByRole = {
  owner: {
    ...sharedRecords,
    ...buildPricedRecords(),
    members: [buildMember(), STAFF_MEMBER],
    offers: [OFFER],
    packagePrices: [buildPackagePrice()],
  },
  staff: { ...sharedRecords, members: [buildMember({ role: "staff" })] },
};
const responses = {
  "GET /invites": { items: [INVITE] },
  "GET /business/contract-terms": { terms: "Kapora iade edilmez." },
  "GET /me/auth-sessions": { items: [] },
  [`GET /bookings/${BOOKING_ID}/history`]: { items: [], nextCursor: null },
};

const consoleError = jest.spyOn(console, "error");

describe.each(["owner", "staff"] as const)("as %s", (role) => {
  const isAllowed = (route: { isOwnerOnly?: boolean }) => role === "owner" || !route.isOwnerOnly;
  const stackRoutes = Object.entries(STACK_ROUTES).filter(([, route]) => isAllowed(route));
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeAll(async () => {
    app = await renderApp({ records: recordsByRole[role], responses });
  });
  afterEach(() => {
    act(() => app.navigation.dispatch(StackActions.popTo("Main")));
    consoleError.mockClear();
  });
  afterAll(cleanup);

  it("starts without an error", () => {
    expect(consoleError).not.toHaveBeenCalled();
  });

  it("has every route of the stack in the table", () => {
    const { routeNames } = app.navigation.getState();

    expect(new Set(routeNames)).toEqual(new Set(["Main", ...Object.keys(STACK_ROUTES)]));
  });

  it.each(stackRoutes)("opens %s without an error", async (name, { params }) => {
    await app.openRoute(name, params);

    expect(app.navigation.getState().routes).toMatchObject([{ name: "Main" }, { name }]);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it.each(DRAWER_ENTRIES.filter(isAllowed))("opens $name without an error", async ({ name }) => {
    await app.openRoute("Main", { screen: name });

    expect(app.navigation.getState().routes.map(getFocusedRouteNameFromRoute)).toEqual([name]);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
