import Plus from "lucide-react-native/icons/plus";
import Send from "lucide-react-native/icons/send";
import UtensilsCrossed from "lucide-react-native/icons/utensils-crossed";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { Button } from "@/components/Button";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import type { Package } from "@/lib/api/types";
import { listActivePackages, listArchivedPackages } from "@/lib/packages/packages";

import { ArchivedPackageCard } from "./components/ArchivedPackageCard";
import { PackagePreview } from "./components/PackagePreview";

export function PackagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManagePackages, canManageBusiness } = usePermissions();
  const packages = useTable("packages");
  const activePackages = listActivePackages(packages);
  const archivedPackages = listArchivedPackages(packages);
  const canSendOffer = canManageBusiness && activePackages.length > 0;

  function openEditor(packageId?: string): void {
    navigation.navigate("PackageEditor", { packageId });
  }

  function renderPackage({ item }: { item: Package }): ReactElement {
    const Entry = item.archived ? ArchivedPackageCard : PackagePreview;
    return (
      <Column>
        {item === archivedPackages[0] && <SectionTitle title={t("packages.archived")} isInset />}
        <Entry menuPackage={item} onPress={() => openEditor(item.id)} />
      </Column>
    );
  }

  const footer = canManagePackages && (
    <>
      <Button
        label={t("packages.add")}
        icon={Plus}
        variant={canSendOffer ? "secondary" : "primary"}
        isFlexible
        onPress={() => openEditor()}
      />
      {canSendOffer && (
        <Button
          label={t("offers.send.title")}
          icon={Send}
          isFlexible
          onPress={() => navigation.navigate("SendOffer", {})}
        />
      )}
    </>
  );

  return (
    <DrawerScreen title={t("navigation.Packages")} footer={footer}>
      <ScreenList
        data={[...activePackages, ...archivedPackages]}
        renderItem={renderPackage}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon={UtensilsCrossed}
            title={t("packages.emptyTitle")}
            message={t(canManagePackages ? "packages.emptyMessage" : "packages.emptyViewerMessage")}
          />
        }
      />
    </DrawerScreen>
  );
}
