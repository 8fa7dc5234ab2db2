import { zodResolver } from "@hookform/resolvers/zod";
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
import { useFormRequest } from "@/components/forms/useFormRequest";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MAX_CONTRACT_TERMS_LENGTH } from "@/constants/limits";
import { usePermissions } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { buildTextSchema } from "@/lib/validation";

const termsSchema = z.object({ terms: buildTextSchema(MAX_CONTRACT_TERMS_LENGTH) });

export function ContractTermsForm({ initialTerms }: { initialTerms: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { apiClient } = useSyncEngine();
  const { canManageBusiness } = usePermissions();
  const { showSuccess } = useToast();
  const form = useForm({
    resolver: zodResolver(termsSchema),
    defaultValues: { terms: initialTerms },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const request = useFormRequest(form, async (body) => {
    await apiClient.PUT("/business/contract-terms", { body });
    showSuccess(t("documents.terms.saved"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t("documents.terms.title")}
      footer={
        canManageBusiness && (
          <Button
            label={t("documents.terms.save")}
            isBusy={request.isPending}
            isFlexible
            onPress={request.sendRequest}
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
        <ErrorBanner error={request.error} />
        <Card>
          <FormTextField
            control={form.control}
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
