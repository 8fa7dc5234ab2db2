import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Contact from "lucide-react-native/icons/contact";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Send from "lucide-react-native/icons/send";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import type { ComponentType } from "react";

import { FindDateScreen } from "@/app/panel/availability/FindDateScreen";
import { BookingsScreen } from "@/app/panel/bookings/BookingsScreen";
import { CalendarScreen } from "@/app/panel/calendar/CalendarScreen";
import { ClientsScreen } from "@/app/panel/clients/ClientsScreen";
import { OffersScreen } from "@/app/panel/offers/OffersScreen";
import { PackagesScreen } from "@/app/panel/packages/PackagesScreen";
import { PaymentsScreen } from "@/app/panel/payments/PaymentsScreen";
import { OverdueBadge } from "@/app/panel/payments/components/OverdueBadge";
import { SettingsScreen } from "@/app/panel/settings/SettingsScreen";
import { TeamScreen } from "@/app/panel/team/TeamScreen";
import { WaitlistScreen } from "@/app/panel/waitlist/WaitlistScreen";

import type { DrawerParamList } from "./routes";

export interface DrawerEntry {
  name: keyof DrawerParamList;
  component: ComponentType;
  icon: LucideIcon;
  isOwnerOnly?: boolean;
  Badge?: ComponentType;
}

export const DRAWER_ENTRIES: readonly DrawerEntry[] = [
  { name: "Calendar", component: CalendarScreen, icon: CalendarDays },
  { name: "FindDate", component: FindDateScreen, icon: CalendarSearch },
  { name: "Bookings", component: BookingsScreen, icon: ClipboardList },
  { name: "Waitlist", component: WaitlistScreen, icon: ListOrdered },
  { name: "Clients", component: ClientsScreen, icon: Contact },
  { name: "Packages", component: PackagesScreen, icon: Utensils },
  { name: "Offers", component: OffersScreen, icon: Send, isOwnerOnly: true },
  {
    name: "Payments",
    component: PaymentsScreen,
    icon: Wallet,
    isOwnerOnly: true,
    Badge: OverdueBadge,
  },
  { name: "Team", component: TeamScreen, icon: Users, isOwnerOnly: true },
  { name: "Settings", component: SettingsScreen, icon: Settings },
];
