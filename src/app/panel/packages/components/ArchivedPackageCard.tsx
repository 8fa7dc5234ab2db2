import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { IconAvatar } from "@/components/Avatar";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";

import type { PackageEntryProps } from "./PackagePreview";

export function ArchivedPackageCard({ menuPackage, onPress }: PackageEntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconAvatar icon={Archive} tone="neutral" />}
        title={menuPackage.name}
        subtitle={t("packages.itemCount", { count: menuPackage.items.length })}
        trailing={<SyncBadge recordId={menuPackage.id} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
