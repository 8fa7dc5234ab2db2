import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { SectionTitle } from "@/components/SectionTitle";
import { Row } from "@/components/layout";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import type { Tone } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

import { useImportTemplate } from "../useExportWorkbook";

import { StepScreen } from "./StepScreen";

type Columns = readonly Schemas["ImportColumn"][];

const REQUIRED_COLUMNS: Columns = ["date", "client", "hall", "session"];
const OPTIONAL_COLUMNS: Columns = [
  "phone",
  "eventType",
  "guestCount",
  "status",
  "optionExpiresAt",
  "totalAmount",
  "paidAmount",
  "nextDueDate",
  "notes",
];

interface ChooseStepProps {
  error: Error | null;
  onChooseFile: () => Promise<void>;
}

export function ChooseStep({ error, onChooseFile }: ChooseStepProps): ReactNode {
  const { t } = useTranslation();
  const { shareWorkbook, isDownloading } = useImportTemplate();

  return (
    <StepScreen
      stepName="file"
      footer={
        <Button
          label={t("imports.chooseFile")}
          icon={FolderOpen}
          isFlexible
          onPress={onChooseFile}
        />
      }
    >
      <ScreenScroll>
        <ErrorBanner error={error} />
        <Card>
          <IconAvatar icon={FileSpreadsheet} size={48} tone="booked" />
          <AppText role="heading" variant="display">
            {t("imports.introTitle")}
          </AppText>
          <AppText color="secondaryText">{t("imports.intro")}</AppText>
        </Card>
        <Card>
          <SectionTitle title={t("imports.requiredColumns")} />
          <ColumnBadges columns={REQUIRED_COLUMNS} tone="action" />
          <AppText variant="caption" color="secondaryText">
            {t("imports.requiredHint")}
          </AppText>
          <SectionTitle title={t("imports.optionalColumns")} />
          <ColumnBadges columns={OPTIONAL_COLUMNS} tone="neutral" />
        </Card>
        <Button
          label={t("imports.downloadTemplate")}
          icon={Download}
          variant="secondary"
          isBusy={isDownloading}
          onPress={shareWorkbook}
        />
      </ScreenScroll>
    </StepScreen>
  );
}

function ColumnBadges({ columns, tone }: { columns: Columns; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6} canWrap>
      {columns.map((column) => (
        <Badge key={column} tone={tone} label={t(`imports.columns.${column}`)} />
      ))}
    </Row>
  );
}
