import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { useNow } from "@/contexts/clock";
import type { Booking } from "@/lib/api/types";
import {
  getCountdown,
  getEffectiveStatus,
  getOptionRemainingMs,
  isOptionExpired,
  isOptionExpiring,
} from "@/lib/bookings/status";

import { STATUS_STYLES } from "../statusStyles";

/** The booking's status, or a countdown during an option's last 48 hours. */
export function BookingStatusBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const status = getEffectiveStatus(booking, now);
  const remainingMs = getOptionRemainingMs(booking, now);

  if (remainingMs !== null && isOptionExpiring(booking, now)) {
    const { unit, count } = getCountdown(remainingMs);
    return (
      <Badge tone="danger" icon={Hourglass} label={t(`bookings.timeLeft.${unit}`, { count })} />
    );
  }
  if (isOptionExpired(booking, now)) return <Badge tone="neutral" label={t("bookings.expired")} />;
  return <Badge tone={STATUS_STYLES[status].tone} label={t(`common.bookingStatus.${status}`)} />;
}
