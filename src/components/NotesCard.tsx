import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { spacing } from "@/constants/theme";

import { Card } from "./Card";
import { ExpandableText } from "./ExpandableText";
import { SectionTitle } from "./SectionTitle";
import { Column } from "./layout";

export function NotesCard({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  if (notes === "") return null;

  return (
    <Card>
      <Column gap={spacing.tiny}>
        <SectionTitle title={t("common.notes")} />
        <ExpandableText text={notes} selectable />
      </Column>
    </Card>
  );
}
