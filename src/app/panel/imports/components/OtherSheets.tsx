import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import type { ImportReport } from "@/lib/spreadsheets";

interface OtherSheetsProps {
  report: ImportReport;
  onSelect: (sheetName: string) => void;
}

export function OtherSheets({ report, onSelect }: OtherSheetsProps): ReactNode {
  const { t } = useTranslation();
  if (report.otherSheetNames.length === 0) return null;
  return (
    <ListCard>
      {report.otherSheetNames.map((sheetName) => (
        <ListRow
          key={sheetName}
          icon={Table}
          title={sheetName}
          subtitle={t("imports.otherSheet")}
          onPress={() => onSelect(sheetName)}
        />
      ))}
    </ListCard>
  );
}
