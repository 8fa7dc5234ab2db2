import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";

export function NoHallState(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner, canManageBusiness } = usePermissions();
  const addHallAction = {
    label: t("halls.add"),
    icon: Plus,
    onPress: () => navigation.navigate("HallForm", {}),
  };
  return (
    <EmptyState
      icon={Landmark}
      title={t("calendar.noHall.title")}
      message={t(isOwner ? "calendar.noHall.ownerMessage" : "calendar.noHall.staffMessage")}
      action={canManageBusiness ? addHallAction : undefined}
    />
  );
}
