import LogOut from "lucide-react-native/icons/log-out";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout";
import { brand, spacing } from "@/constants/theme";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { createApiClient } from "@/lib/api/apiClient";

import { PanelLink } from "../components/PanelLink";
import { useAuthNavigation } from "../routes";

/** Names the account, so that a user who signed in with the wrong address notices and can leave. */
export function SignedInFooter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAuthNavigation();
  const { server } = useServices();
  const { credentials, clearCredentials } = useAuth();

  function signOut(): void {
    const apiClient = createApiClient(server, { token: credentials?.token });
    void Promise.allSettled([clearCredentials("manual"), apiClient.POST("/auth/sign-out")]);
  }

  return (
    <>
      <AppText align="center" style={styles.email}>
        {credentials?.user.email}
      </AppText>
      <Row justify="center" gap={0} canWrap>
        <PanelLink icon={LogOut} label={t("account.signOut.action")} onPress={signOut} />
        <PanelLink
          icon={UserX}
          label={t("account.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  email: { marginTop: spacing.gutter, color: brand.onPanel },
});
