import { zodResolver } from "@hookform/resolvers/zod";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordField } from "@/components/forms/PasswordField";
import { PersonNameField } from "@/components/forms/PersonNameField";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { MIN_PASSWORD_LENGTH } from "@/constants/limits";
import { emailSchema, optionalPasswordSchema } from "@/lib/auth/schemas";
import { TRIAL_DAY_COUNT } from "@/lib/trial";
import { nameSchema } from "@/lib/validation";

import { useOpenCodeScreen } from "../code/useOpenCodeScreen";
import { AuthLayout } from "../components/AuthLayout";
import { EmailField } from "../components/EmailField";
import { PanelLink } from "../components/PanelLink";
import { SubmitButton } from "../components/SubmitButton";
import type { AuthScreenProps } from "../routes";

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: optionalPasswordSchema,
});

export function SignUpScreen({ route, navigation }: AuthScreenProps<"SignUp">): ReactNode {
  const { t } = useTranslation();
  const { email, hasInvite } = route.params;
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: "", email, password: "" },
  });
  const request = useFormRequest(form, useOpenCodeScreen());

  return (
    <AuthLayout
      title={t("auth.signUp.title")}
      description={
        hasInvite
          ? t("auth.signUp.inviteDescription")
          : t("auth.signUp.trialDescription", { days: TRIAL_DAY_COUNT })
      }
      footer={
        <PanelLink
          icon={ShieldCheck}
          label={t("account.privacy.summary")}
          onPress={() => navigation.navigate("Privacy")}
        />
      }
    >
      <PersonNameField
        control={form.control}
        name="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth.signUp.password")}
        hint={t("auth.signUp.passwordHint", { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void request.sendRequest()}
      />
      <SubmitButton label={t("auth.signUp.submit")} request={request} />
    </AuthLayout>
  );
}
