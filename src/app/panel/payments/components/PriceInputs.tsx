import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { AmountField } from "@/components/forms/AmountField";
import { Field } from "@/components/forms/Field";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { formatAmountText } from "@/lib/money/amountText";
import { sumDeposits } from "@/lib/money/payments";

import type { PriceInput } from "../priceForm";

import { MethodChips } from "./MethodChips";
import { NextDueDateField } from "./NextDueDateField";
import { TotalSuggestion } from "./TotalSuggestion";

export interface PriceInputsProps {
  bookingId: string;
  guestCount: number | null;
  packageId: string | null;
  value: PriceInput;
  onChange: (value: PriceInput) => void;
  errors?: Partial<Record<keyof PriceInput, { message?: string }>>;
}

export function PriceInputs({
  bookingId,
  guestCount,
  packageId,
  value,
  onChange,
  errors,
}: PriceInputsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const payments = useTable("payments");
  const savedDeposit = useMemo(() => sumDeposits(payments, bookingId), [payments, bookingId]);
  const hasNewDeposit = value.depositAmount !== "";
  // A deposit that arrives from another phone must not hide the one being typed.
  const isDepositLocked = savedDeposit > 0 && !hasNewDeposit;

  function updateFields(fields: Partial<PriceInput>): void {
    onChange({ ...value, ...fields });
  }

  return (
    <>
      <Row align="flex-start" gap={spacing.small}>
        <AmountField
          label={t("payments.total")}
          value={value.totalAmount}
          onChange={(totalAmount) => updateFields({ totalAmount, isTotalAutomatic: false })}
          error={errors?.totalAmount?.message}
          isFlexible
        />
        <AmountField
          label={t("payments.price.deposit")}
          value={isDepositLocked ? formatAmountText(savedDeposit, language) : value.depositAmount}
          onChange={(depositAmount) => updateFields({ depositAmount })}
          error={errors?.depositAmount?.message}
          readOnly={isDepositLocked}
          trailing={isDepositLocked && <Icon icon={Lock} size={14} color="secondaryText" />}
          isFlexible
        />
      </Row>
      <TotalSuggestion
        guestCount={guestCount}
        packageId={packageId}
        totalText={value.totalAmount}
        isAutomatic={value.isTotalAutomatic}
        onApply={(totalAmount) => updateFields({ totalAmount })}
      />
      {isDepositLocked && (
        <AppText variant="caption" color="secondaryText">
          {t("payments.price.depositLocked")}
        </AppText>
      )}
      {hasNewDeposit && (
        <Field label={t("payments.price.depositMethod")}>
          <MethodChips
            label={t("payments.price.depositMethod")}
            value={value.depositMethod}
            onChange={(depositMethod) => updateFields({ depositMethod })}
          />
        </Field>
      )}
      <NextDueDateField
        value={value.nextDueDate}
        onChange={(nextDueDate) => updateFields({ nextDueDate })}
      />
    </>
  );
}
