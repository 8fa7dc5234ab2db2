import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { useSyncState } from "@/contexts/syncStates";

export function FailedChangeBanner({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const syncState = useSyncState(bookingId);
  if (syncState !== "failed") return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t("bookings.detail.failedChange")}
      onPress={() => navigation.navigate("PendingChanges")}
    />
  );
}
