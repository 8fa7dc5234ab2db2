import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { ClientWaitlists } from "@/app/panel/waitlist/components/ClientWaitlists";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState, MissingRecordState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";

import { ClientActions } from "./components/ClientActions";
import { ClientBookingCard } from "./components/ClientBookingCard";
import { ClientErasure } from "./components/ClientErasure";
import { ClientProfile } from "./components/ClientProfile";
import { useClientBookings } from "./useClientBookings";

export function ClientDetailScreen({
  route,
  navigation,
}: PanelScreenProps<"ClientDetail">): ReactNode {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { canCreateBooking, canEditClients, canManageBusiness } = usePermissions();
  const client = useTable("clients").get(clientId);
  const { upcoming, past, cancelled } = useClientBookings(clientId);

  if (!client) {
    return (
      <Screen title={t("clients.detail.title")}>
        <MissingRecordState onBack={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("clients.detail.title")}
      headerAction={
        canEditClients && (
          <IconButton
            icon={Pencil}
            size={20}
            label={t("clients.form.editTitle")}
            onPress={() => navigation.navigate("ClientForm", { clientId })}
          />
        )
      }
      toolbar={<TrialBanner />}
      footer={canCreateBooking && <ClientActions clientId={clientId} />}
    >
      <ScreenList
        data={[...upcoming, ...past, ...cancelled]}
        renderItem={({ item: booking }) => <ClientBookingCard booking={booking} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <Column>
            <ClientProfile client={client} />
            <ClientWaitlists clientId={clientId} />
            <SectionTitle title={t("clients.detail.bookings")} isInset />
          </Column>
        }
        ListEmptyComponent={
          <Card>
            <EmptyState
              icon={CalendarPlus}
              title={t("clients.detail.noBookingsTitle")}
              message={t("clients.detail.noBookingsMessage")}
            />
          </Card>
        }
        ListFooterComponent={canManageBusiness ? <ClientErasure client={client} /> : null}
      />
    </Screen>
  );
}
