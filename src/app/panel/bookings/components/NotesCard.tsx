import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";

export function NotesCard({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  if (notes === "") return null;
  return (
    <Card>
      <Column gap={spacing.tiny}>
        <SectionTitle title={t("bookings.detail.notes")} />
        <AppText selectable>{notes}</AppText>
      </Column>
    </Card>
  );
}
