import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { usePermissions } from "@/contexts/membership";

export function MissingPrice({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canManageBusiness } = usePermissions();
  if (!canManageBusiness) return <ListRow icon={Tag} title={t("payments.noPrice")} />;
  return (
    <>
      <ListRow
        icon={Tag}
        title={t("payments.noPrice")}
        subtitle={t("payments.price.noPriceMessage")}
      />
      <Button
        label={t("payments.price.set")}
        variant="tinted"
        onPress={() => navigation.navigate("BookingPrice", { bookingId })}
      />
    </>
  );
}
