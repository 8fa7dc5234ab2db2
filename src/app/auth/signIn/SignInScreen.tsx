import { zodResolver } from "@hookform/resolvers/zod";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { TextButton } from "@/components/TextButton";
import { PasswordField } from "@/components/forms/PasswordField";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { spacing } from "@/constants/theme";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { useRequest } from "@/contexts/useRequest";
import { readBody } from "@/lib/api/apiClient";
import { currentPasswordSchema, emailSchema } from "@/lib/auth/schemas";

import { useOpenCodeScreen } from "../code/useOpenCodeScreen";
import { AuthLayout } from "../components/AuthLayout";
import { EmailField } from "../components/EmailField";
import { SubmitButton } from "../components/SubmitButton";
import type { AuthScreenProps } from "../routes";
import { useAuthApiClient } from "../useAuthApiClient";

import { SignInFooter } from "./SignInFooter";

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { signIn, signOutCause } = useAuth();
  const apiClient = useAuthApiClient();
  const openCodeScreen = useOpenCodeScreen();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const getEmail = (): string => form.getValues("email");

  const passwordRequest = useFormRequest(form, async (values) => {
    const body = { ...values, deviceName: device.name };
    const { token } = await readBody(apiClient.POST("/auth/sign-in", { body }));
    await signIn(token);
  });

  const codeRequest = useRequest(async () => {
    passwordRequest.clearError();
    form.clearErrors("password");
    const isEmailValid = await form.trigger("email", { shouldFocus: true });
    if (isEmailValid) await openCodeScreen({ email: emailSchema.parse(getEmail()) });
  });

  return (
    <AuthLayout
      title={t("auth.signIn.title")}
      isFirstScreen
      footer={
        <SignInFooter
          onSignUp={(hasInvite) => navigation.navigate("SignUp", { email: getEmail(), hasInvite })}
          onOpenPrivacy={() => navigation.navigate("Privacy")}
        />
      }
    >
      {signOutCause === "revoked" && (
        <Banner
          tone="option"
          icon={LogOut}
          title={t("auth.signIn.revokedTitle")}
          message={t("auth.signIn.revokedMessage")}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onChange={() => form.clearErrors("email")}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void passwordRequest.sendRequest()}
      />
      <View style={styles.forgotPassword}>
        <TextButton
          label={t("auth.signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword", { email: getEmail() })}
        />
      </View>
      <SubmitButton label={t("auth.signIn.submit")} request={passwordRequest} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t("auth.mailCode")}
        onPress={codeRequest.sendRequest}
      />
      <ErrorBanner error={passwordRequest.error ? null : codeRequest.error} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  // The link's touch target takes the place of the card's gaps.
  forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.gutter },
});
