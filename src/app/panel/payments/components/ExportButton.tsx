import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportWorkbook } from "@/app/panel/imports/useExportWorkbook";
import { IconButton } from "@/components/IconButton";
import { Spinner } from "@/components/Spinner";

export function ExportButton(): ReactNode {
  const { t } = useTranslation();
  const { shareWorkbook, isDownloading } = useExportWorkbook();
  return isDownloading ? (
    <Spinner />
  ) : (
    <IconButton icon={Download} label={t("payments.overview.export")} onPress={shareWorkbook} />
  );
}
