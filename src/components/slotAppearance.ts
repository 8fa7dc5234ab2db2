import type { LucideIcon } from "lucide-react-native";
import Lock from "lucide-react-native/icons/lock";
import Minus from "lucide-react-native/icons/minus";

import { SESSION_ICONS } from "@/constants/icons";
import type { ColorName, Tone } from "@/constants/theme";
import type { HallSession } from "@/lib/api/types";
import type { SlotStatus } from "@/lib/availability/slots";

export interface MarkerColors {
  background: ColorName;
  foreground: ColorName;
}

export const MARKER_COLORS: Record<SlotStatus, MarkerColors> = {
  free: { background: "freeMarker", foreground: "onFreeMarker" },
  option: { background: "optionMarker", foreground: "onOptionMarker" },
  booked: { background: "bookedMarker", foreground: "onBookedMarker" },
  closed: { background: "closedMarker", foreground: "onClosedMarker" },
  notOffered: { background: "mutedSurface", foreground: "onFreeMarker" },
};

export const SLOT_TONES: Record<SlotStatus, Tone> = {
  free: "neutral",
  option: "option",
  booked: "booked",
  closed: "neutral",
  notOffered: "neutral",
};

export function getMarkerIcon(session: HallSession, status: SlotStatus): LucideIcon {
  if (status === "closed") return Lock;
  return status === "notOffered" ? Minus : SESSION_ICONS[session];
}
