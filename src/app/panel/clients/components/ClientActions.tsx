import Plus from "lucide-react-native/icons/plus";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { usePermissions } from "@/contexts/membership";

export function ClientActions({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  return (
    <>
      {canManageBusiness && (
        <Button
          label={t("clients.detail.sendOffer")}
          icon={Send}
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate("SendOffer", { clientId })}
        />
      )}
      <Button
        label={t("clients.detail.newBooking")}
        icon={Plus}
        isFlexible
        onPress={() => navigation.navigate("BookingForm", { defaults: { clientId } })}
      />
    </>
  );
}
