import CalendarX from "lucide-react-native/icons/calendar-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useNow } from "@/contexts/clock";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import {
  getCountdown,
  getOptionRemainingMs,
  isOptionExpired,
  isOptionExpiring,
} from "@/lib/bookings/status";

/** How long an option is held, or why a booking was cancelled. Renders nothing otherwise. */
export function StatusBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const { optionExpiresAt, cancellationReason: reason } = booking;
  const instant = optionExpiresAt === null ? undefined : formatInstant(optionExpiresAt, "dayMonth");

  if (isOptionExpired(booking, now)) {
    return (
      <Banner
        tone="neutral"
        icon={Hourglass}
        title={t("bookings.detail.expiredTitle")}
        message={instant}
      />
    );
  }
  if (booking.status === "cancelled") {
    return (
      <Banner
        tone="neutral"
        icon={CalendarX}
        title={t("bookings.detail.cancelledTitle")}
        message={reason === "" ? undefined : t("bookings.detail.reason", { reason })}
      />
    );
  }

  const remainingMs = getOptionRemainingMs(booking, now);
  if (remainingMs === null) return null;
  const { unit, count } = getCountdown(remainingMs);
  const isExpiring = isOptionExpiring(booking, now);
  return (
    <Banner
      tone={isExpiring ? "danger" : "option"}
      icon={Hourglass}
      title={t("bookings.detail.heldUntil", { instant })}
      // The status badge shows the countdown of an expiring option.
      message={
        isExpiring ? t("bookings.detail.heldMessage") : t(`bookings.timeLeft.${unit}`, { count })
      }
    />
  );
}
