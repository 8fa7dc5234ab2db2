import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useToday } from "@/contexts/clock";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useFormatters } from "@/contexts/useFormatters";
import { describeRequestError } from "@/i18n/errorMessages";
import { downloadWorkbook, type WorkbookPath } from "@/lib/spreadsheets";

interface WorkbookSharing {
  shareWorkbook: () => void;
  isDownloading: boolean;
}

function useShareWorkbook(path: WorkbookPath, fileName: string): WorkbookSharing {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { sharing } = useServices();
  const syncEngine = useSyncEngine();
  const { showError } = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await syncEngine.syncLoop.requestSync();
      const bytes = await downloadWorkbook(syncEngine, path, language);
      await sharing
        .shareWorkbook({ fileName, bytes })
        .catch(() => showError(t("errors.shareFailed")));
    },
    onError: (error) => showError(describeRequestError(error)),
  });

  function shareWorkbook(): void {
    if (!isPending) mutate();
  }

  return { shareWorkbook, isDownloading: isPending };
}

export function useExportWorkbook(): WorkbookSharing {
  return useShareWorkbook("/exports/workbook", `${useBusiness().name} ${useToday()}`);
}

export function useImportTemplate(): WorkbookSharing {
  const { t } = useTranslation();
  return useShareWorkbook("/imports/template", t("imports.templateFileName"));
}
