import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { SectionTitle } from "@/components/SectionTitle";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";

interface AmountHeadlineProps extends PropsWithChildren {
  title: string;
  amount: number;
}

/** A card's main figure, with a badge as its child. */
export function AmountHeadline({ title, amount, children }: AmountHeadlineProps): ReactNode {
  const { formatAmount } = useFormatters();
  return (
    <Column gap={0}>
      <SectionTitle title={title} />
      <Row justify="space-between" gap={spacing.tiny} canWrap>
        <AppText variant="figure">{formatAmount(amount)}</AppText>
        {children}
      </Row>
    </Column>
  );
}
