import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { usePanelNavigation } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { FormTextField } from "@/components/forms/TextField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MAX_CONTRACT_TERMS_LENGTH } from "@/constants/limits";
import { usePermissions } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import type { Schemas } from "@/lib/api/types";
import { buildTextSchema } from "@/lib/validation";

const termsSchema = z.object({ terms: buildTextSchema(MAX_CONTRACT_TERMS_LENGTH) });

export function ContractTermsForm({ initialTerms }: { initialTerms: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { apiClient } = useSyncEngine();
  const { canManageBusiness } = usePermissions();
  const { showSuccess } = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(termsSchema),
    defaultValues: { terms: initialTerms },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: Schemas["ContractTerms"]) =>
      apiClient.PUT("/business/contract-terms", { body }),
  });

  function closeForm(): void {
    showSuccess(t("documents.terms.saved"));
    allowLeaving();
    navigation.goBack();
  }

  const saveTerms = handleSubmit((values) => mutate(values, { onSuccess: closeForm }));
  return (
    <Screen
      title={t("documents.terms.title")}
      footer={
        canManageBusiness && (
          <Button
            label={t("documents.terms.save")}
            isBusy={isPending || isSuccess}
            isFlexible
            onPress={saveTerms}
          />
        )
      }
    >
      <ScreenScroll>
        <Banner
          tone="action"
          icon={FileText}
          title={t("documents.terms.hintTitle")}
          message={t("documents.terms.hint")}
        />
        <ErrorBanner error={error} />
        <Card>
          <FormTextField
            control={control}
            name="terms"
            label={t("documents.terms.label")}
            placeholder={t("documents.terms.placeholder")}
            multiline
            scrollEnabled={false}
            readOnly={!canManageBusiness}
            style={styles.input}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 320 },
});
