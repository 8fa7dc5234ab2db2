import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePackagePrice } from "@/app/panel/packages/usePackagePrice";
import { useMoneySummary } from "@/app/panel/payments/useMoneySummary";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { SwitchRow } from "@/components/SwitchRow";
import { Sheet } from "@/components/sheets/Sheet";
import { useDialog } from "@/contexts/dialog";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Booking } from "@/lib/api/types";
import { buildMoneyChanges } from "@/lib/money/changes";
import { suggestNewTotal } from "@/lib/offers/choice";
import type { OfferPackage } from "@/lib/offers/offers";
import type { Change } from "@/lib/sync/changes";

interface ApplyChoiceSheetProps {
  booking: Booking;
  chosenPackage: OfferPackage;
}

/** A dialog that sets the booking's package. A saved total changes only if the owner turns that on. */
export function ApplyChoiceSheet({ booking, chosenPackage }: ApplyChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { hideDialog } = useDialog();
  const saveChanges = useSaveChanges();
  const { totalAmount, paidAmount } = useMoneySummary(booking.id);
  const currentPrice = usePackagePrice(chosenPackage.id);
  // The price that the client saw takes precedence over a later one.
  const pricePerGuest = chosenPackage.pricePerGuest ?? currentPrice ?? 0;
  const guestCount = booking.guestCount ?? 0;
  const newTotal = suggestNewTotal({ guestCount, pricePerGuest, totalAmount, paidAmount });
  const [switchValue, setSwitchValue] = useState<boolean>();
  const shouldSetTotal = newTotal !== null && (switchValue ?? totalAmount === null);

  async function applyChoice(): Promise<void> {
    const payload = { packageId: chosenPackage.id };
    const changes: Change[] = [{ entity: "bookings", op: "update", recordId: booking.id, payload }];
    if (shouldSetTotal) changes.push(...buildMoneyChanges(booking.id, { totalAmount: newTotal }));
    if (await saveChanges(changes, { successMessage: t("offers.apply.applied") })) hideDialog();
  }

  return (
    <Sheet
      title={t("offers.apply.title")}
      subtitle={formatDate(booking.date, "weekdayDate")}
      footer={<Button label={t("offers.apply.confirm")} isFlexible onPress={applyChoice} />}
      onClose={hideDialog}
    >
      <AppText>{t("offers.apply.package", { name: chosenPackage.name })}</AppText>
      {newTotal !== null && (
        <ListCard isMuted>
          <SwitchRow
            title={t("offers.apply.setTotal", { amount: formatAmount(newTotal) })}
            subtitle={t("payments.price.calculation", {
              guests: t("common.guestCount", { count: guestCount }),
              price: formatAmount(pricePerGuest),
            })}
            value={shouldSetTotal}
            onChange={setSwitchValue}
          />
        </ListCard>
      )}
      {totalAmount !== null && (
        <AppText variant="caption" color={shouldSetTotal ? "optionText" : "secondaryText"}>
          {t(shouldSetTotal ? "offers.apply.totalReplaced" : "offers.apply.totalKept", {
            amount: formatAmount(totalAmount),
          })}
        </AppText>
      )}
    </Sheet>
  );
}
