import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Chip, ChipScroller } from "@/components/Chip";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Column } from "@/components/layout";
import { ScreenList } from "@/components/screen/ScreenList";
import { EmptyState } from "@/components/states";
import type { ImportReport, ImportRow, ImportSource } from "@/lib/spreadsheets";

import { FileSummary } from "./FileSummary";
import { ImportRowCard } from "./ImportRowCard";
import { OtherSheets } from "./OtherSheets";
import { StepScreen } from "./StepScreen";
import { UnknownHalls } from "./UnknownHalls";

/** Rows with errors come first, because they are the ones that will be left out. */
const OUTCOMES: readonly ImportRow["outcome"][] = ["error", "ready", "skipped"];

interface PreviewStepProps {
  source: ImportSource;
  report: ImportReport;
  error: Error | null;
  onChooseFile: () => Promise<void>;
  onPreview: (source: ImportSource) => void;
  onImport: (source: ImportSource) => void;
}

export function PreviewStep({
  source,
  report,
  error,
  onChooseFile,
  onPreview,
  onImport,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const outcomes = OUTCOMES.filter((outcome) => report[`${outcome}Count`] > 0);
  const [selectedOutcome, setSelectedOutcome] = useState(outcomes[0]);

  const footer =
    report.readyCount > 0 ? (
      <Button
        label={t("imports.confirm", { count: report.readyCount })}
        isFlexible
        onPress={() => onImport(source)}
      />
    ) : (
      <Button label={t("imports.chooseAnotherFile")} isFlexible onPress={onChooseFile} />
    );
  return (
    <StepScreen stepName="check" footer={footer}>
      <ScreenList
        data={report.rows.filter((row) => row.outcome === selectedOutcome)}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item: row }) => <ImportRowCard row={row} />}
        ListHeaderComponent={
          <Column>
            <ErrorBanner error={error} />
            <FileSummary
              fileName={source.file.name}
              report={report}
              onChangeFile={() => void onChooseFile()}
            />
            <UnknownHalls report={report} onHallAdded={() => onPreview(source)} />
            <OtherSheets
              report={report}
              onSelect={(sheetName) => onPreview({ ...source, sheetName })}
            />
            <ChipScroller>
              {outcomes.map((outcome) => (
                <Chip
                  key={outcome}
                  label={t(`imports.outcomes.${outcome}`)}
                  count={report[`${outcome}Count`]}
                  isSelected={outcome === selectedOutcome}
                  onPress={() => setSelectedOutcome(outcome)}
                />
              ))}
            </ChipScroller>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={FileSpreadsheet}
            title={t("imports.noRowsTitle")}
            message={t("imports.noRows")}
          />
        }
      />
    </StepScreen>
  );
}
