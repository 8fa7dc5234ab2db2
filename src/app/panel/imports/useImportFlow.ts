import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { type ImportReport, type ImportSource, uploadSpreadsheet } from "@/lib/spreadsheets";

export type ImportStep =
  | { name: "choose"; error: Error | null }
  | { name: "reading" }
  | { name: "preview"; source: ImportSource; report: ImportReport; error: Error | null }
  | { name: "storing" }
  | { name: "syncing" }
  | { name: "done"; source: ImportSource; report: ImportReport };

export interface ImportFlow {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  previewFile: (source: ImportSource) => void;
  importFile: (source: ImportSource) => void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const { filePicker, haptics } = useServices();
  const syncEngine = useSyncEngine();
  const { showError } = useToast();
  const pull = useMutation({
    mutationFn: () => syncEngine.syncLoop.requestSync(),
    onSuccess: () => haptics.playSuccess(),
  });
  const upload = useMutation({
    mutationFn: (source: ImportSource) => uploadSpreadsheet(syncEngine, source, { dryRun: false }),
    onSuccess: () => pull.mutate(),
  });
  const preview = useMutation({
    async mutationFn(source: ImportSource) {
      // The server checks the rows against its own halls and bookings, so queued ones go first.
      await syncEngine.syncLoop.requestSync();
      return uploadSpreadsheet(syncEngine, source, { dryRun: true });
    },
    onMutate: () => upload.reset(),
  });

  function getStep(): ImportStep {
    if (preview.isPending) return { name: "reading" };
    if (!preview.isSuccess) return { name: "choose", error: preview.error };
    if (upload.isPending) return { name: "storing" };
    if (pull.isPending) return { name: "syncing" };
    const source = preview.variables;
    if (upload.isSuccess) return { name: "done", source, report: upload.data };
    return { name: "preview", source, report: preview.data, error: upload.error };
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickSpreadsheet();
      if (file) preview.mutate({ file });
    } catch {
      showError(t("imports.pickFailed"));
    }
  }

  return { step: getStep(), chooseFile, previewFile: preview.mutate, importFile: upload.mutate };
}
