import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useExportWorkbook } from "@/app/panel/imports/useExportWorkbook";
import { IconButton } from "@/components/IconButton";
import { useColors } from "@/contexts/theme";

export function ExportButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { shareWorkbook, isDownloading } = useExportWorkbook();
  return isDownloading ? (
    <ActivityIndicator aria-label={t("common.loading")} color={colors.action} />
  ) : (
    <IconButton icon={Download} label={t("payments.overview.export")} onPress={shareWorkbook} />
  );
}
