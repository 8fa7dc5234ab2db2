import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { useBusiness } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import type { RequestState } from "@/contexts/useRequest";
import { pickChangedFields } from "@/lib/sync/changes";

import {
  buildBusinessFormInput,
  type BusinessFormInput,
  type BusinessFormOutput,
  businessFormSchema,
} from "./businessForm";

interface BusinessFormState {
  form: UseFormReturn<BusinessFormInput, unknown, BusinessFormOutput>;
  request: RequestState;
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

  const request = useFormRequest(form, async (values) => {
    const body = pickChangedFields(initialBusiness, values);
    if (Object.keys(body).length > 0) await apiClient.PATCH("/business", { body });
    void syncLoop.requestSync();
    showSuccess(t("business.saved"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
  return { form, request };
}
