import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import type { Booking } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

export function EventCaption({
  eventType,
  guestCount,
}: Pick<Booking, "eventType" | "guestCount">): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText">
      {joinDetails([
        t(`common.eventType.${eventType}`),
        guestCount !== null && t("common.guestCount", { count: guestCount }),
      ])}
    </AppText>
  );
}
