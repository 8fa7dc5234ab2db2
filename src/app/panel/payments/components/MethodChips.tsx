import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { PAYMENT_METHODS, type PaymentMethod } from "@/lib/money/payments";

import { METHOD_ICONS } from "../methodIcons";

interface MethodChipsProps {
  label: string;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function MethodChips({ label, value, onChange }: MethodChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap={spacing.small} canWrap>
      {PAYMENT_METHODS.map((method) => (
        <Chip
          key={method}
          label={t(`payments.method.${method}`)}
          icon={METHOD_ICONS[method]}
          isSelected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </Row>
  );
}
