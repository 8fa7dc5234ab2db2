import LifeBuoy from "lucide-react-native/icons/life-buoy";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useSignOut } from "@/app/panel/account/useSignOut";
import { useContactSupport } from "@/app/panel/trial/useContactSupport";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const contactSupport = useContactSupport();
  const signOut = useSignOut();

  return (
    <ListCard>
      <ListRow
        icon={UserRound}
        title={t("settings.account")}
        onPress={() => navigation.navigate("Account")}
      />
      <ListRow icon={LifeBuoy} title={t("trial.contactSupport")} onPress={contactSupport} />
      <ListRow
        icon={LogOut}
        title={t("account.signOut.action")}
        hasChevron={false}
        onPress={() => void signOut()}
      />
    </ListCard>
  );
}
