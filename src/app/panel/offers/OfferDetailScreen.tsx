import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/Screen";
import { ErrorState, LoadingState, MissingRecordState } from "@/components/states";
import { useSyncEngine, useSyncStatus, useTable } from "@/contexts/store";

import { OfferDetail } from "./components/OfferDetail";

export function OfferDetailScreen({
  route,
  navigation,
}: PanelScreenProps<"OfferDetail">): ReactNode {
  const { t } = useTranslation();
  const offer = useTable("offers").get(route.params.offerId);
  if (offer) return <OfferDetail offer={offer} />;
  return (
    <Screen title={t("offers.detail.title")}>
      <AbsentOfferState onBack={() => navigation.goBack()} />
    </Screen>
  );
}

/** An offer that was just sent reaches the device with the next pull. */
function AbsentOfferState({ onBack }: { onBack: () => void }): ReactNode {
  const { syncLoop } = useSyncEngine();
  const { isSyncing, pullFailure } = useSyncStatus((status) => status);
  if (isSyncing) return <LoadingState />;
  if (pullFailure)
    return <ErrorState failure={pullFailure} onRetry={() => syncLoop.requestSync()} />;
  return <MissingRecordState onBack={onBack} />;
}
