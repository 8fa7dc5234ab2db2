import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Copy from "lucide-react-native/icons/copy";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { usePermissions } from "@/contexts/membership";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Package } from "@/lib/api/types";

/** The routes replace the editor, so that it asks about unsaved edits, which they would not include. */
export function PackageActions({ menuPackage }: { menuPackage: Package }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  const saveChanges = useSaveChanges();
  const { id } = menuPackage;

  function setArchived(archived: boolean): void {
    void saveChanges([{ entity: "packages", op: "update", recordId: id, payload: { archived } }], {
      successMessage: t(archived ? "packages.actions.archived" : "packages.actions.restored"),
    });
  }

  return (
    <ListCard>
      {canManageBusiness && !menuPackage.archived && (
        <ListRow
          icon={Send}
          title={t("offers.send.title")}
          onPress={() => navigation.replace("SendOffer", { packageIds: [id] })}
        />
      )}
      <ListRow
        icon={Copy}
        title={t("packages.actions.duplicate")}
        onPress={() => navigation.replace("PackageEditor", { sourcePackageId: id })}
      />
      {menuPackage.archived ? (
        <ListRow
          icon={ArchiveRestore}
          title={t("packages.actions.restore")}
          hasChevron={false}
          onPress={() => setArchived(false)}
        />
      ) : (
        <ListRow
          icon={Archive}
          title={t("packages.actions.archive")}
          subtitle={t("packages.actions.archiveHint")}
          hasChevron={false}
          onPress={() => setArchived(true)}
        />
      )}
    </ListCard>
  );
}
