import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { SectionTitle } from "@/components/SectionTitle";
import { TextButton } from "@/components/TextButton";
import { CodeField } from "@/components/forms/CodeField";
import { PasswordField } from "@/components/forms/PasswordField";
import { ResendCodeButton } from "@/components/forms/ResendCodeButton";
import { Row } from "@/components/layout";
import { useCredentials } from "@/contexts/auth";

import type { Reauthentication } from "../useReauthentication";

interface ReauthenticationCardProps {
  reauthentication: Reauthentication;
  /** Focuses the field after this card, if there is one. */
  onNext?: () => void;
}

export function ReauthenticationCard({
  reauthentication: { method, control, challengeId, codeRequest, switchToPassword },
  onNext,
}: ReauthenticationCardProps): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useCredentials().user;

  return (
    <Card>
      <SectionTitle title={t("account.reauthentication.title")} />
      {method === null && (
        <AppText color="secondaryText">
          {t("account.reauthentication.needsCode", { email })}
        </AppText>
      )}
      {method === "password" && (
        <PasswordField
          control={control}
          name="secret"
          label={t("account.reauthentication.currentPassword")}
          autoComplete="current-password"
          returnKeyType={onNext ? "next" : "done"}
          submitBehavior={onNext ? "submit" : "blurAndSubmit"}
          onSubmitEditing={onNext}
        />
      )}
      {method === "code" ? (
        <>
          <AppText color="secondaryText">
            {t("auth.code.description")} <AppText variant="bodyStrong">{email}</AppText>
          </AppText>
          <Controller
            control={control}
            name="secret"
            render={({ field, fieldState: { error } }) => (
              <CodeField value={field.value} onChange={field.onChange} error={error?.message} />
            )}
          />
          <Row justify="space-between" gap={0} canWrap>
            <ResendCodeButton key={challengeId} request={codeRequest} />
            {hasPassword && (
              <TextButton
                label={t("account.reauthentication.usePassword")}
                onPress={switchToPassword}
              />
            )}
          </Row>
        </>
      ) : (
        <Button
          variant="secondary"
          icon={Mail}
          label={t(hasPassword ? "account.reauthentication.useCode" : "auth.mailCode")}
          onPress={codeRequest.sendRequest}
        />
      )}
      <ErrorBanner error={codeRequest.error} />
    </Card>
  );
}
