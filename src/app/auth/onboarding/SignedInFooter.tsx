import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { brand, spacing } from "@/constants/theme";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { createApiClient } from "@/lib/api/apiClient";

import { PanelLink } from "../components/PanelLink";

/** Names the account, so that a user who signed in with the wrong address notices and can leave. */
export function SignedInFooter(): ReactNode {
  const { t } = useTranslation();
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
      <PanelLink icon={LogOut} label={t("account.signOut.action")} onPress={signOut} />
    </>
  );
}

const styles = StyleSheet.create({
  email: { marginTop: spacing.gutter, color: brand.onPanel },
});
