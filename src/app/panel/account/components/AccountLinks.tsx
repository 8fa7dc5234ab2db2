import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { useCredentials } from "@/contexts/auth";

import { useSignOut } from "../useSignOut";

export function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { hasPassword } = useCredentials().user;
  const signOut = useSignOut();

  return (
    <>
      <SectionTitle title={t("account.security")} isInset />
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t(hasPassword ? "account.password.change" : "account.password.set")}
          subtitle={hasPassword ? undefined : t("account.password.unsetHint")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          icon={Smartphone}
          title={t("account.devices.title")}
          onPress={() => navigation.navigate("Devices")}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("account.privacy.title")}
          subtitle={t("account.privacy.summary")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={LogOut}
          title={t("account.signOut.action")}
          hasChevron={false}
          onPress={() => void signOut()}
        />
        <ListRow
          icon={UserX}
          title={t("account.deletion.title")}
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
    </>
  );
}
