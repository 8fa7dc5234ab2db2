import type { ColorName, Tone } from "@/constants/theme";
import type { BookingStatus } from "@/lib/api/types";

export const STATUS_STYLES: Record<BookingStatus, { tone: Tone; stripeColor: ColorName }> = {
  option: { tone: "option", stripeColor: "optionMarker" },
  booked: { tone: "booked", stripeColor: "bookedMarker" },
  completed: { tone: "action", stripeColor: "actionMuted" },
  cancelled: { tone: "neutral", stripeColor: "onFreeMarker" },
};
