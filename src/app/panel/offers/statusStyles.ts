import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";

export const OFFER_STATUS_STYLES = {
  sent: { tone: "action", stripeColor: "action", icon: Send },
  chosen: { tone: "booked", stripeColor: "bookedMarker", icon: CircleCheck },
  expired: { tone: "neutral", stripeColor: "onFreeMarker", icon: Hourglass },
  revoked: { tone: "danger", stripeColor: "danger", icon: Ban },
} as const;
