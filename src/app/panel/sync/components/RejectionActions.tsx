import { CommonActions } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import type { PendingChange } from "@/lib/sync/changes";
import { findBookingId } from "@/lib/sync/syncStates";

import { findCorrectionRoute } from "../correctionRoutes";
import { useChangeActions } from "../useChangeActions";

export function RejectionActions({ change }: { change: PendingChange }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const permissions = usePermissions();
  const tables = useTables();
  const { retryChange, discardChange } = useChangeActions(change);
  const correctionRoute = findCorrectionRoute(change, permissions);
  const booking = tables.bookings.get(findBookingId(change, tables) ?? "");

  return (
    <Column gap={spacing.small}>
      {correctionRoute && (
        <Button
          label={t("sync.pending.correct")}
          icon={Pencil}
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(correctionRoute.name, correctionRoute.params),
            )
          }
        />
      )}
      {!correctionRoute && booking && (
        <Button
          label={t("sync.pending.openBooking")}
          variant="tinted"
          onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
        />
      )}
      <Row gap={spacing.small}>
        {!permissions.isReadOnly && (
          <Button label={t("common.retry")} variant="secondary" isFlexible onPress={retryChange} />
        )}
        <Button
          label={t("sync.pending.discard")}
          variant="dangerTinted"
          isFlexible
          onPress={() => void discardChange()}
        />
      </Row>
    </Column>
  );
}
