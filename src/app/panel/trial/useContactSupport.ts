import { useTranslation } from "react-i18next";

import { useCredentials } from "@/contexts/auth";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";

/** Returns a function that drafts a mail with the business's id, which the operator activates. */
export function useContactSupport(): () => void {
  const { t } = useTranslation();
  const { links, sharing } = useServices();
  const { showError } = useToast();
  const { supportEmail } = useCredentials();
  const { id, name } = useBusiness();

  function copyAddress(): void {
    void sharing.copyText(supportEmail);
    showError(t("trial.addressCopied", { email: supportEmail }));
  }

  return () => {
    const subject = encodeURIComponent(t("trial.mailSubject", { name }));
    const body = encodeURIComponent(t("trial.mailBody", { name, id }));
    links.openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`).catch(copyAddress);
  };
}
