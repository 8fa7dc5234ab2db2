import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PersonNameField } from "@/components/forms/PersonNameField";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { useAuth } from "@/contexts/auth";
import { profileSchema } from "@/lib/auth/schemas";

import { AuthLayout } from "../components/AuthLayout";
import { SubmitButton } from "../components/SubmitButton";
import { useAuthApiClient } from "../useAuthApiClient";

import { SignedInFooter } from "./SignedInFooter";

/** Follows a first sign-in by code, which creates an account without a name. */
export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const { refreshAccount } = useAuth();
  const apiClient = useAuthApiClient();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { name: "" } });

  const request = useFormRequest(form, async (body) => {
    await apiClient.PATCH("/me", { body });
    await refreshAccount();
  });

  return (
    <AuthLayout
      title={t("auth.askName.title")}
      description={t("auth.askName.description")}
      isFirstScreen
      footer={<SignedInFooter />}
    >
      <PersonNameField
        control={form.control}
        name="name"
        returnKeyType="go"
        onSubmitEditing={() => void request.sendRequest()}
      />
      <SubmitButton label={t("auth.continue")} request={request} />
    </AuthLayout>
  );
}
