import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Booking } from "@/lib/api/types";

import { useMoneySummary } from "../useMoneySummary";

import { AmountHeadline } from "./AmountHeadline";
import { DueBadge } from "./DueBadge";
import { MissingPrice } from "./MissingPrice";

export function BalanceProgress({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const summary = useMoneySummary(booking.id);
  const { totalAmount, paidAmount } = summary;
  if (totalAmount === null) return <MissingPrice bookingId={booking.id} />;

  return (
    <>
      <AmountHeadline title={t("payments.balance")} amount={totalAmount - paidAmount}>
        <DueBadge summary={summary} eventDate={booking.date} />
      </AmountHeadline>
      <ProgressBar
        label={t("payments.paid")}
        progress={totalAmount === 0 ? 1 : paidAmount / totalAmount}
        color="bookedMarker"
      />
      <Row justify="space-between" gap={spacing.tiny} canWrap>
        <AppText variant="label" color="bookedText">
          {t("payments.paidAmount", { amount: formatAmount(paidAmount) })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t("payments.totalAmount", { amount: formatAmount(totalAmount) })}
        </AppText>
      </Row>
    </>
  );
}
