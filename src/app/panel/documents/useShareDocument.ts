import { useMutation } from "@tanstack/react-query";
import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";

import { type MenuAction, useActionMenu } from "@/components/sheets/useActionMenu";
import { useServices } from "@/contexts/services";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
import type { Language } from "@/lib/api/types";
import {
  DOCUMENT_MARGIN_POINTS,
  type DocumentRequest,
  fetchDocumentHtml,
  hasUnsentChanges,
} from "@/lib/documents";

const DOCUMENT_LANGUAGES: readonly Language[] = ["tr", "en"];

interface DocumentSharing {
  /** Asks for the language, then prints the document to a PDF and opens the share menu. */
  shareDocument: (otherActions?: readonly MenuAction[]) => void;
  isPreparing: boolean;
}

export function useShareDocument(request: DocumentRequest): DocumentSharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { apiClient, localStore, syncLoop } = useSyncEngine();
  const { showError } = useToast();
  const showActionMenu = useActionMenu();

  async function sharePdf(language: Language): Promise<void> {
    await syncLoop.requestSync();
    const { queue, tables } = localStore.state.getState();
    if (hasUnsentChanges(queue, tables, request.booking)) {
      showError(t("documents.unsentChanges"));
      return;
    }
    const html = await fetchDocumentHtml(apiClient, request, language);
    const title = t(`documents.${request.kind}`, { lng: language });
    const clientName = tables.clients.get(request.booking.clientId)?.name ?? request.booking.date;
    await sharing
      .sharePdf({ fileName: `${title} ${clientName}`, html, marginPoints: DOCUMENT_MARGIN_POINTS })
      .catch(() => showError(t("errors.shareFailed")));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: sharePdf,
    onError: (error) => showError(describeRequestError(error)),
  });

  function shareDocument(otherActions: readonly MenuAction[] = []): void {
    const languageActions = DOCUMENT_LANGUAGES.map((language) => ({
      title: t(`documents.sharePdf.${language}`),
      icon: FileText,
      onPress: () => mutate(language),
    }));
    showActionMenu(t(`documents.${request.kind}`), [...languageActions, ...otherActions]);
  }

  return { shareDocument, isPreparing: isPending };
}
