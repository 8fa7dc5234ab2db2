import type { LucideIcon } from "lucide-react-native";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";

import type { Tone } from "@/constants/theme";
import type { Notification } from "@/lib/api/types";
import type { ReminderKind } from "@/lib/reminders/reminders";

interface KindStyle {
  icon: LucideIcon;
  tone: Tone;
}

export const REMINDER_STYLES: Record<ReminderKind, KindStyle> = {
  option: { icon: Hourglass, tone: "option" },
  payment: { icon: Wallet, tone: "action" },
  event: { icon: CalendarHeart, tone: "booked" },
};

export const NOTIFICATION_STYLES: Record<Notification["kind"], KindStyle> = {
  option_expiring: REMINDER_STYLES.option,
  option_expired: { icon: CalendarX, tone: "danger" },
  offer_chosen: { icon: Utensils, tone: "booked" },
  waitlist_slot_freed: { icon: ListOrdered, tone: "action" },
};
