import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { Sheet } from "@/components/sheets/Sheet";
import { MissingRecordState } from "@/components/states";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

interface BookingSheetProps extends PropsWithChildren {
  title: string;
  booking: Booking;
  footer?: ReactNode;
}

/** A sheet route with the booking's client and date as its subtitle. */
export function BookingSheet({ booking, ...sheetProps }: BookingSheetProps): ReactNode {
  const navigation = usePanelNavigation();
  const { formatDate } = useFormatters();
  const clientName = useClientName(booking.clientId);
  const subtitle = joinDetails([clientName, formatDate(booking.date, "dayMonth")]);
  return <Sheet subtitle={subtitle} onClose={() => navigation.goBack()} {...sheetProps} />;
}

export function MissingRecordSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const closeSheet = (): void => navigation.goBack();
  return (
    <Sheet title={t("navigation.Payments")} onClose={closeSheet}>
      <MissingRecordState onBack={closeSheet} />
    </Sheet>
  );
}
