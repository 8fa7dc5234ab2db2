import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MemberCard } from "@/app/panel/team/components/MemberCard";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { PersonNameField } from "@/components/forms/PersonNameField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useFormRequest } from "@/components/forms/useFormRequest";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useAuth } from "@/contexts/auth";
import { useMember } from "@/contexts/membership";
import { useSyncEngine } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { profileSchema } from "@/lib/auth/schemas";

import { AccountLinks } from "./components/AccountLinks";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { refreshAccount } = useAuth();
  const { apiClient, syncLoop } = useSyncEngine();
  const { showSuccess } = useToast();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: member.name },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const request = useFormRequest(form, async (body) => {
    if (!isDirty) return;
    await apiClient.PATCH("/me", { body });
    form.reset(body);
    showSuccess(t("account.nameSaved"));
    void Promise.allSettled([refreshAccount(), syncLoop.requestSync()]);
  });

  return (
    <Screen
      title={t("account.title")}
      footer={
        isDirty && (
          <Button
            label={t("common.save")}
            isFlexible
            isBusy={request.isPending}
            onPress={request.sendRequest}
          />
        )
      }
    >
      <ScreenScroll>
        <MemberCard member={member} />
        <Card>
          <PersonNameField
            control={form.control}
            name="name"
            hint={t("account.nameHint")}
            returnKeyType="done"
            onSubmitEditing={() => void request.sendRequest()}
          />
          <ErrorBanner error={request.error} />
        </Card>
        <AccountLinks />
      </ScreenScroll>
    </Screen>
  );
}
