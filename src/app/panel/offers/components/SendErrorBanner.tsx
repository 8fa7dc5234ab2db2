import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { ErrorBanner } from "@/components/ErrorBanner";
import { ScrollIntoView } from "@/components/ScrollIntoView";
import { UnsyncedChangeError } from "@/lib/offers/createOffer";

export function SendErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  if (!(error instanceof UnsyncedChangeError)) return <ErrorBanner error={error} />;
  return (
    <ScrollIntoView>
      <Banner
        tone="danger"
        icon={CloudAlert}
        title={t("offers.send.unsyncedTitle")}
        message={t("offers.send.unsyncedMessage")}
        onPress={() => navigation.navigate("PendingChanges")}
      />
    </ScrollIntoView>
  );
}
