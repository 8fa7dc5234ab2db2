import { useTranslation } from "react-i18next";

import { useServices } from "./services";
import { useToast } from "./toast";

/** Returns a function that opens a link in another app, and tells the user if none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showError } = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showError(t("errors.openFailed")));
  };
}
