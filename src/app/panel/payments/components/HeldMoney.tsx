import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Row } from "@/components/layout";
import { useConfirm } from "@/components/sheets/useConfirm";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import { buildMoneyChanges } from "@/lib/money/changes";
import { isRefundUndecided } from "@/lib/money/summary";

import { useMoneySummary } from "../useMoneySummary";

import { AmountHeadline } from "./AmountHeadline";

/** What a cancelled booking still holds, and the owner's choice to refund or keep it. */
export function HeldMoney({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const summary = useMoneySummary(bookingId);

  async function keepMoney(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("payments.refund.keepTitle", { amount: formatAmount(summary.paidAmount) }),
      message: t("payments.refund.keepMessage"),
      confirmLabel: t("payments.refund.keepConfirm"),
    });
    if (!isConfirmed) return;
    await saveChanges(buildMoneyChanges(bookingId, { isRefundDecided: true }), {
      successMessage: t("payments.refund.keepSaved"),
    });
  }

  if (!isRefundUndecided(summary)) {
    return (
      <AmountHeadline title={t("payments.refund.kept")} amount={summary.paidAmount}>
        <Badge tone="neutral" label={t("payments.refund.nothingDue")} />
      </AmountHeadline>
    );
  }
  return (
    <>
      <AmountHeadline title={t("payments.refund.held")} amount={summary.paidAmount}>
        <Badge tone="option" label={t("payments.refund.undecided")} />
      </AmountHeadline>
      <AppText variant="caption" color="secondaryText">
        {t("payments.refund.undecidedMessage")}
      </AppText>
      {canManageBusiness && (
        <Row gap={spacing.small}>
          <Button
            label={t("payments.refund.keepAction")}
            variant="secondary"
            isFlexible
            onPress={() => void keepMoney()}
          />
          <Button
            label={t("payments.refund.refundAction")}
            icon={Undo2}
            variant="tinted"
            isFlexible
            onPress={() => navigation.navigate("PaymentForm", { bookingId, isRefund: true })}
          />
        </Row>
      )}
    </>
  );
}
