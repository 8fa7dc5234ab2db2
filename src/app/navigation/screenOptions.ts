import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import type { PanelParamList, PanelScreenProps } from "./routes";

const SHEET_ROUTE_NAMES = new Set<keyof PanelParamList>([
  "Day",
  "ShareFreeDays",
  "CancelBooking",
  "BookingPrice",
  "PaymentForm",
  "PaymentDetail",
  "VoidPayment",
  "InviteStaff",
]);

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: 160,
};

/**
 * A sheet leaves for a full screen with `replace`, but a tapped notification opens one above it.
 * iOS presents whatever follows a modal as a modal, by default as an inset page that fits neither
 * the window's safe areas nor its keyboard offsets.
 */
export function getScreenOptions({
  navigation,
  route,
}: PanelScreenProps<keyof PanelParamList>): NativeStackNavigationOptions {
  if (SHEET_ROUTE_NAMES.has(route.name)) return SHEET_OPTIONS;
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = routes.some(
    ({ name }, index) => index < routeIndex && SHEET_ROUTE_NAMES.has(name),
  );
  return { headerShown: false, presentation: isAboveSheet ? "fullScreenModal" : "card" };
}
