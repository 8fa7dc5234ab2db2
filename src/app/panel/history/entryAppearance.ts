import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Hourglass from "lucide-react-native/icons/hourglass";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Tag from "lucide-react-native/icons/tag";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";

import type { Tone } from "@/constants/theme";

import type { HistoryEntry } from "./fieldChanges";

type EntryKind = HistoryEntry["action"] | "refund_added";

export const ENTRY_APPEARANCES: Record<EntryKind, { icon: LucideIcon; tone: Tone }> = {
  created: { icon: Plus, tone: "action" },
  imported: { icon: FileSpreadsheet, tone: "action" },
  updated: { icon: Pencil, tone: "action" },
  moved: { icon: CalendarClock, tone: "action" },
  confirmed: { icon: Check, tone: "booked" },
  extended: { icon: Hourglass, tone: "option" },
  cancelled: { icon: X, tone: "danger" },
  expired: { icon: Hourglass, tone: "danger" },
  reinstated: { icon: RotateCcw, tone: "booked" },
  completed: { icon: PartyPopper, tone: "booked" },
  price_changed: { icon: Tag, tone: "action" },
  payment_added: { icon: Banknote, tone: "booked" },
  refund_added: { icon: Undo2, tone: "option" },
  payment_voided: { icon: Ban, tone: "danger" },
};

/** The server records a refund as a payment, but to the user it is money going out. */
export function getEntryKind({ action, newValues }: HistoryEntry): EntryKind {
  return action === "payment_added" && newValues.kind === "refund" ? "refund_added" : action;
}
