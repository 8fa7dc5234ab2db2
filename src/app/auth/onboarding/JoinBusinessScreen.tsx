import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { FormTextField } from "@/components/forms/TextField";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { fonts } from "@/constants/typography";
import { useAuth } from "@/contexts/auth";
import { describeFailure } from "@/i18n/errorMessages";
import { readBody } from "@/lib/api/apiClient";
import { ApiError } from "@/lib/api/errors";
import { inviteCodeSchema } from "@/lib/auth/schemas";

import { AuthLayout } from "../components/AuthLayout";
import { SubmitButton } from "../components/SubmitButton";
import { useAuthApiClient } from "../useAuthApiClient";

const joinSchema = z.object({ code: inviteCodeSchema });

export function JoinBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { signIn, refreshAccount } = useAuth();
  const apiClient = useAuthApiClient();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { code: "" } });

  const request = useFormRequest(form, async (body) => {
    try {
      const { token } = await readBody(apiClient.POST("/invites/accept", { body }));
      await signIn(token);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The server also refuses a code that this user's own earlier attempt has consumed.
      await refreshAccount();
      const isTrialExpired = error.failure.code === "trial_expired";
      const message = isTrialExpired ? t("auth.join.trialExpired") : describeFailure(error.failure);
      form.setError("code", { message });
    }
  });

  return (
    <AuthLayout title={t("auth.join.title")} description={t("auth.join.description")}>
      <FormTextField
        control={form.control}
        name="code"
        label={t("auth.join.code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => void request.sendRequest()}
        style={styles.code}
      />
      <SubmitButton label={t("auth.join.submit")} request={request} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 3, textAlign: "center" },
});
