import SearchX from "lucide-react-native/icons/search-x";
import Send from "lucide-react-native/icons/send";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { Button } from "@/components/Button";
import { Chip, ChipScroller } from "@/components/Chip";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { useNow } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import type { Offer } from "@/lib/api/types";
import {
  getOfferStatus,
  OFFER_STATUSES,
  type OfferStatus,
  sortOffersByActivity,
} from "@/lib/offers/offers";

import { OfferCard } from "./components/OfferCard";

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  const now = useNow();
  const offers = sortOffersByActivity(useTable("offers"));
  const [filter, setFilter] = useState<OfferStatus | null>(null);
  const clearFilter = (): void => setFilter(null);

  function filterOffers(status: OfferStatus): Offer[] {
    return offers.filter((offer) => getOfferStatus(offer, now) === status);
  }

  return (
    <DrawerScreen
      title={t("navigation.Offers")}
      toolbar={
        offers.length > 0 && (
          <ChipScroller>
            <Chip
              label={t("offers.list.all")}
              count={offers.length}
              isSelected={filter === null}
              onPress={clearFilter}
            />
            {OFFER_STATUSES.map((status) => (
              <Chip
                key={status}
                label={t(`offers.status.${status}`)}
                count={filterOffers(status).length}
                isSelected={filter === status}
                onPress={() => setFilter(status)}
              />
            ))}
          </ChipScroller>
        )
      }
      footer={
        canManageBusiness && (
          <Button
            label={t("offers.send.title")}
            icon={Send}
            isFlexible
            onPress={() => navigation.navigate("SendOffer", {})}
          />
        )
      }
    >
      <ScreenList
        data={filter ? filterOffers(filter) : offers}
        renderItem={({ item: offer }) => <OfferCard offer={offer} />}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          filter ? (
            <EmptyState
              icon={SearchX}
              title={t("offers.list.noResultsTitle")}
              message={t("offers.list.noResultsMessage")}
              action={{
                label: t("offers.list.showAll"),
                variant: "secondary",
                onPress: clearFilter,
              }}
            />
          ) : (
            <EmptyState
              icon={Send}
              title={t("offers.list.emptyTitle")}
              message={t("offers.list.emptyMessage")}
            />
          )
        }
      />
    </DrawerScreen>
  );
}
