import ShieldCheck from "lucide-react-native/icons/shield-check";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { brand, sizes } from "@/constants/theme";
import { TRIAL_DAY_COUNT } from "@/lib/trial";

import { PanelLink } from "../components/PanelLink";

interface SignInFooterProps {
  onSignUp: (hasInvite: boolean) => void;
  onOpenPrivacy: () => void;
}

export function SignInFooter({ onSignUp, onOpenPrivacy }: SignInFooterProps): ReactNode {
  const { t } = useTranslation();
  const trialLabel = t("auth.signIn.startTrial", { days: TRIAL_DAY_COUNT });
  return (
    <>
      <Touchable onPress={() => onSignUp(false)} style={styles.trialLink}>
        <AppText align="center" style={styles.question}>
          {t("auth.signIn.newHere")}{" "}
          <AppText variant="bodyStrong" style={styles.trialLabel}>
            {trialLabel}
          </AppText>
        </AppText>
      </Touchable>
      <Row justify="center" gap={0} canWrap style={styles.links}>
        <PanelLink
          icon={Ticket}
          label={t("auth.signIn.haveInvite")}
          onPress={() => onSignUp(true)}
        />
        <PanelLink icon={ShieldCheck} label={t("account.privacy.title")} onPress={onOpenPrivacy} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  trialLink: { minHeight: sizes.touchTarget, justifyContent: "center" },
  question: { color: brand.onPanel },
  trialLabel: { color: brand.paleGold },
  links: { marginTop: "auto" },
});
