import type { ReactNode } from "react";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";

import { PackageEditor } from "./components/PackageEditor";
import { PackageViewer } from "./components/PackageViewer";

export function PackageEditorScreen({ route }: PanelScreenProps<"PackageEditor">): ReactNode {
  const { packageId } = route.params;
  const { canManagePackages } = usePermissions();
  const menuPackage = useTable("packages").get(packageId ?? "");
  const isMissing = packageId !== undefined && !menuPackage;

  if (isMissing || !canManagePackages) return <PackageViewer packageId={packageId} />;
  return <PackageEditor params={route.params} menuPackage={menuPackage} />;
}
