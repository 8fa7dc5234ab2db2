import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportWorkbook } from "@/app/panel/imports/useExportWorkbook";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useBusiness, useMember } from "@/contexts/membership";

import { TopicCard } from "./TopicCard";

export function DeletionWarning(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  const business = useBusiness();
  const { shareWorkbook, isDownloading } = useExportWorkbook();

  return (
    <TopicCard icon={TriangleAlert} tone="danger" title={t(`account.deletion.${role}.heading`)}>
      <AppText color="secondaryText">
        {t(`account.deletion.${role}.message`, { business: business.name })}
      </AppText>
      {role === "owner" && (
        <Button
          variant="tinted"
          icon={FileSpreadsheet}
          label={t("account.deletion.export")}
          isBusy={isDownloading}
          onPress={shareWorkbook}
        />
      )}
    </TopicCard>
  );
}
