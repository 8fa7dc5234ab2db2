import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { Package } from "@/lib/api/types";

export function ArchivedBanner({ menuPackage }: { menuPackage: Package | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!menuPackage?.archived) return null;
  return <Banner tone="neutral" icon={Archive} title={t("packages.actions.archivedNotice")} />;
}
