import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { HallInputs } from "@/app/panel/halls/components/HallInputs";
import { buildHallFormInput, hallFormSchema } from "@/app/panel/halls/hallForm";
import { Divider } from "@/components/Divider";
import { SectionTitle } from "@/components/SectionTitle";
import { FormTextField } from "@/components/forms/TextField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { useAuth } from "@/contexts/auth";
import { useServices } from "@/contexts/services";
import { createBusiness } from "@/lib/auth/createBusiness";
import { nameSchema } from "@/lib/validation";

import { AuthLayout } from "../components/AuthLayout";
import { SubmitButton } from "../components/SubmitButton";
import { useAuthApiClient } from "../useAuthApiClient";

const businessFormSchema = hallFormSchema.extend({ businessName: nameSchema });

export function CreateBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { signIn, refreshAccount } = useAuth();
  const apiClient = useAuthApiClient();
  const [hallId] = useState(() => device.generateId());
  const [isRetry, setIsRetry] = useState(false);
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: { businessName: "", ...buildHallFormInput({}) },
  });
  useDiscardGuard(form.formState.isDirty);

  const request = useFormRequest(form, async ({ businessName, ...hallFields }) => {
    const setup = { name: businessName, hall: { id: hallId, ...hallFields }, isRetry };
    setIsRetry(true);
    const token = await createBusiness(apiClient, setup);
    await (token === null ? refreshAccount() : signIn(token));
  });

  return (
    <AuthLayout title={t("auth.business.title")} description={t("auth.business.description")}>
      <FormTextField
        control={form.control}
        name="businessName"
        label={t("auth.business.name")}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("name")}
      />
      <Divider />
      <SectionTitle title={t("auth.business.firstHall")} />
      <FormProvider {...form}>
        <HallInputs />
      </FormProvider>
      <SubmitButton label={t("auth.business.submit")} request={request} />
    </AuthLayout>
  );
}
