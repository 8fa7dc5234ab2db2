import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AccountScreen } from "@/app/panel/account/AccountScreen";
import { ChangePasswordScreen } from "@/app/panel/account/ChangePasswordScreen";
import { DeleteAccountScreen } from "@/app/panel/account/DeleteAccountScreen";
import { DevicesScreen } from "@/app/panel/account/DevicesScreen";
import { PrivacyScreen } from "@/app/panel/account/PrivacyScreen";
import { MoveBookingScreen } from "@/app/panel/availability/MoveBookingScreen";
import { ShareFreeDaysSheet } from "@/app/panel/availability/ShareFreeDaysSheet";
import { BookingFormScreen } from "@/app/panel/bookingForm/BookingFormScreen";
import { BookingDetailScreen } from "@/app/panel/bookings/BookingDetailScreen";
import { CancelBookingSheet } from "@/app/panel/bookings/CancelBookingSheet";
import { BusinessProfileScreen } from "@/app/panel/business/BusinessProfileScreen";
import { DaySheet } from "@/app/panel/calendar/DaySheet";
import { ClientDetailScreen } from "@/app/panel/clients/ClientDetailScreen";
import { ClientFormScreen } from "@/app/panel/clients/ClientFormScreen";
import { ClosureFormScreen } from "@/app/panel/closures/ClosureFormScreen";
import { ClosuresScreen } from "@/app/panel/closures/ClosuresScreen";
import { ContractTermsScreen } from "@/app/panel/documents/ContractTermsScreen";
import { HallFormScreen } from "@/app/panel/halls/HallFormScreen";
import { HallsScreen } from "@/app/panel/halls/HallsScreen";
import { BookingHistoryScreen } from "@/app/panel/history/BookingHistoryScreen";
import { ImportScreen } from "@/app/panel/imports/ImportScreen";
import { NotificationsScreen } from "@/app/panel/notifications/NotificationsScreen";
import { OfferDetailScreen } from "@/app/panel/offers/OfferDetailScreen";
import { SendOfferScreen } from "@/app/panel/offers/SendOfferScreen";
import { PackageEditorScreen } from "@/app/panel/packages/PackageEditorScreen";
import { BookingPriceSheet } from "@/app/panel/payments/BookingPriceSheet";
import { PaymentDetailSheet } from "@/app/panel/payments/PaymentDetailSheet";
import { PaymentFormSheet } from "@/app/panel/payments/PaymentFormSheet";
import { VoidPaymentSheet } from "@/app/panel/payments/VoidPaymentSheet";
import { FirstSyncScreen } from "@/app/panel/sync/FirstSyncScreen";
import { PendingChangesScreen } from "@/app/panel/sync/PendingChangesScreen";
import { InviteStaffSheet } from "@/app/panel/team/InviteStaffSheet";
import { MemberDetailScreen } from "@/app/panel/team/MemberDetailScreen";
import { WaitlistFormScreen } from "@/app/panel/waitlist/WaitlistFormScreen";
import { renderScreenLayout } from "@/components/sheets/OverlayHost";
import { useLocalState } from "@/contexts/store";

import { DrawerNavigator } from "./DrawerNavigator";
import type { PanelParamList } from "./routes";
import { getScreenOptions } from "./screenOptions";

const Stack = createNativeStackNavigator<PanelParamList>();

const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 260,
};

export function PanelNavigator(): ReactNode {
  const hasCache = useLocalState((state) => state.cursor !== null);

  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={getScreenOptions}>
      {hasCache ? (
        <>
          <Stack.Screen name="Main" component={DrawerNavigator} options={{ animation: "fade" }} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="BookingHistory" component={BookingHistoryScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="PackageEditor" component={PackageEditorScreen} />
          <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
          <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="Halls" component={HallsScreen} />
          <Stack.Screen name="Closures" component={ClosuresScreen} />
          <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
          <Stack.Screen name="ContractTerms" component={ContractTermsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Group screenOptions={FORM_OPTIONS}>
            <Stack.Screen name="BookingForm" component={BookingFormScreen} />
            <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
            <Stack.Screen name="WaitlistForm" component={WaitlistFormScreen} />
            <Stack.Screen name="ClientForm" component={ClientFormScreen} />
            <Stack.Screen name="SendOffer" component={SendOfferScreen} />
            <Stack.Screen name="HallForm" component={HallFormScreen} />
            <Stack.Screen name="ClosureForm" component={ClosureFormScreen} />
          </Stack.Group>
          {/* `getScreenOptions` presents these as sheets. */}
          <Stack.Screen name="Day" component={DaySheet} />
          <Stack.Screen name="ShareFreeDays" component={ShareFreeDaysSheet} />
          <Stack.Screen name="CancelBooking" component={CancelBookingSheet} />
          <Stack.Screen name="BookingPrice" component={BookingPriceSheet} />
          <Stack.Screen name="PaymentForm" component={PaymentFormSheet} />
          <Stack.Screen name="PaymentDetail" component={PaymentDetailSheet} />
          <Stack.Screen name="VoidPayment" component={VoidPaymentSheet} />
          <Stack.Screen name="InviteStaff" component={InviteStaffSheet} />
        </>
      ) : (
        <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
      )}
    </Stack.Navigator>
  );
}
