import CalendarOff from "lucide-react-native/icons/calendar-off";
import FileText from "lucide-react-native/icons/file-text";
import Landmark from "lucide-react-native/icons/landmark";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { usePermissions } from "@/contexts/membership";

export function BusinessSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { isOwner } = usePermissions();

  return (
    <>
      <SectionTitle title={t("settings.business")} isInset />
      <ListCard>
        {isOwner && (
          <ListRow
            icon={Store}
            title={t("settings.businessProfile")}
            onPress={() => navigation.navigate("BusinessProfile")}
          />
        )}
        <ListRow
          icon={Landmark}
          title={t("settings.halls")}
          onPress={() => navigation.navigate("Halls")}
        />
        <ListRow
          icon={CalendarOff}
          title={t("settings.closures")}
          onPress={() => navigation.navigate("Closures")}
        />
        {isOwner && (
          <ListRow
            icon={FileText}
            title={t("settings.contractTerms")}
            onPress={() => navigation.navigate("ContractTerms")}
          />
        )}
      </ListCard>
    </>
  );
}
