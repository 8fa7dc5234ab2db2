import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useExportWorkbook } from "@/app/panel/imports/useExportWorkbook";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { Spinner } from "@/components/Spinner";
import { usePermissions } from "@/contexts/membership";

export function RecordsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner, canManageBusiness } = usePermissions();

  return (
    <>
      <SectionTitle title={t("settings.records")} isInset />
      <ListCard>
        {canManageBusiness && (
          <ListRow
            icon={FileUp}
            title={t("settings.import")}
            onPress={() => navigation.navigate("Import")}
          />
        )}
        {isOwner && <ExportRow />}
        <ListRow
          icon={CloudUpload}
          title={t("settings.pendingChanges")}
          onPress={() => navigation.navigate("PendingChanges")}
        />
      </ListCard>
    </>
  );
}

function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { shareWorkbook, isDownloading } = useExportWorkbook();

  return (
    <ListRow
      icon={Download}
      title={t("settings.export")}
      trailing={isDownloading && <Spinner />}
      hasChevron={false}
      onPress={shareWorkbook}
    />
  );
}
