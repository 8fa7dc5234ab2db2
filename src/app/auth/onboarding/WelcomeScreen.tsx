import { useFocusEffect } from "@react-navigation/native";
import Landmark from "lucide-react-native/icons/landmark";
import Ticket from "lucide-react-native/icons/ticket";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { useAuth } from "@/contexts/auth";
import { TRIAL_DAY_COUNT } from "@/lib/trial";

import { AuthLayout } from "../components/AuthLayout";
import type { AuthScreenProps } from "../routes";

import { SignedInFooter } from "./SignedInFooter";

export function WelcomeScreen({ route, navigation }: AuthScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const { refreshAccount } = useAuth();
  const { hasInvite } = route.params;

  // The user may already be a member, through another device or a request whose response was lost.
  useFocusEffect(useCallback(() => void Promise.allSettled([refreshAccount()]), [refreshAccount]));

  useEffect(() => {
    if (hasInvite) navigation.navigate("JoinBusiness");
  }, [hasInvite, navigation]);

  return (
    <AuthLayout
      title={t("auth.welcome.title")}
      description={t("auth.welcome.description")}
      isFirstScreen
      footer={<SignedInFooter />}
    >
      <ListCard isMuted>
        <ListRow
          icon={Landmark}
          title={t("auth.welcome.create")}
          subtitle={t("auth.welcome.createHint", { days: TRIAL_DAY_COUNT })}
          onPress={() => navigation.navigate("CreateBusiness")}
        />
      </ListCard>
      <ListCard isMuted>
        <ListRow
          icon={Ticket}
          title={t("auth.welcome.join")}
          subtitle={t("auth.welcome.joinHint")}
          onPress={() => navigation.navigate("JoinBusiness")}
        />
      </ListCard>
    </AuthLayout>
  );
}
