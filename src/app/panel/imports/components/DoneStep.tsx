import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { EmptyState } from "@/components/states";
import type { ImportReport, ImportSource } from "@/lib/spreadsheets";

import { OtherSheets } from "./OtherSheets";
import { StepScreen } from "./StepScreen";

interface DoneStepProps {
  source: ImportSource;
  report: ImportReport;
  onPreview: (source: ImportSource) => void;
}

export function DoneStep({ source, report, onPreview }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();

  return (
    <StepScreen
      stepName="import"
      footer={
        <Button
          label={t("imports.openCalendar")}
          isFlexible
          onPress={() => navigation.popTo("Main", { screen: "Calendar" })}
        />
      }
    >
      <ScreenScroll>
        <EmptyState
          icon={CircleCheck}
          tone="booked"
          title={t("imports.doneTitle", { count: report.readyCount })}
          message={t("imports.done")}
        />
        {report.errorCount > 0 && (
          <Banner
            tone="option"
            icon={TriangleAlert}
            title={t("imports.omittedRows", { count: report.errorCount })}
            message={t("imports.omittedRowsHint")}
          />
        )}
        <OtherSheets
          report={report}
          onSelect={(sheetName) => onPreview({ ...source, sheetName })}
        />
      </ScreenScroll>
    </StepScreen>
  );
}
