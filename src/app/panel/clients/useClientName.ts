import { useTranslation } from "react-i18next";

import { useLocalState } from "@/contexts/store";

/** Returns the client's name, or the label of an erased client. */
export function useClientName(clientId: string): string {
  const { t } = useTranslation();
  const name = useLocalState((state) => state.tables.clients.get(clientId)?.name);
  return name ?? t("common.erasedClient");
}
