import CloudUpload from "lucide-react-native/icons/cloud-upload";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { usePermissions } from "@/contexts/membership";

export function RecordsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();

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
        <ListRow
          icon={CloudUpload}
          title={t("settings.pendingChanges")}
          onPress={() => navigation.navigate("PendingChanges")}
        />
      </ListCard>
    </>
  );
}
