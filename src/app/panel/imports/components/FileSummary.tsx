import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { TextButton } from "@/components/TextButton";
import type { ImportReport } from "@/lib/spreadsheets";
import { joinDetails } from "@/lib/text";

interface FileSummaryProps {
  fileName: string;
  report: ImportReport;
  onChangeFile: () => void;
}

/** The file that was read, and the columns and rows of it that were left out. */
export function FileSummary({ fileName, report, onChangeFile }: FileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { unrecognizedColumns, duplicateColumns, ignoredRowNumbers } = report;
  const details = joinDetails([
    report.sheetName,
    t("imports.rowCount", { count: report.rows.length }),
    report.newClientCount > 0 && t("imports.newClientCount", { count: report.newClientCount }),
  ]);

  return (
    <>
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={details}
          trailing={<TextButton label={t("imports.changeFile")} onPress={onChangeFile} />}
        />
      </ListCard>
      {unrecognizedColumns.length > 0 && (
        <Banner
          tone="option"
          icon={TriangleAlert}
          title={t("imports.unrecognizedColumns")}
          message={unrecognizedColumns.join(", ")}
        />
      )}
      {duplicateColumns.length > 0 && (
        <Banner
          tone="option"
          icon={TriangleAlert}
          title={t("imports.duplicateColumns")}
          message={duplicateColumns.join(", ")}
        />
      )}
      {ignoredRowNumbers.length > 0 && (
        <Banner
          tone="action"
          icon={Info}
          title={t("imports.ignoredRows")}
          message={t("imports.rowNumber", { number: ignoredRowNumbers.join(", ") })}
        />
      )}
    </>
  );
}
