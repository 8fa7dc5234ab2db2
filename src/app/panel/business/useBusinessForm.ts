import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useBusiness } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { pickChangedFields } from "@/lib/sync/changes";

import {
  buildBusinessFormInput,
  type BusinessFormInput,
  type BusinessFormOutput,
  businessFormSchema,
} from "./businessForm";

interface BusinessFormState {
  form: UseFormReturn<BusinessFormInput, unknown, BusinessFormOutput>;
  error: Error | null;
  isSaving: boolean;
  saveProfile: () => Promise<void>;
}

export function useBusinessForm(): BusinessFormState {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { apiClient, syncLoop } = useSyncEngine();
  const { showSuccess } = useToast();
  const [initialBusiness] = useState(useBusiness());
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: buildBusinessFormInput(initialBusiness),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: BusinessFormOutput) {
      const body = pickChangedFields(initialBusiness, values);
      if (Object.keys(body).length === 0) return;
      await apiClient.PATCH("/business", { body });
      void syncLoop.requestSync();
    },
  });

  function closeForm(): void {
    showSuccess(t("business.saved"));
    allowLeaving();
    navigation.goBack();
  }

  const saveProfile = form.handleSubmit((values) => mutate(values, { onSuccess: closeForm }));
  return { form, error, isSaving: isPending, saveProfile };
}
