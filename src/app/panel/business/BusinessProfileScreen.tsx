import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NAME_INPUT_PROPS } from "@/app/panel/clients/inputProps";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { FormTextField } from "@/components/forms/TextField";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { usePermissions } from "@/contexts/membership";

import { LogoActions } from "./components/LogoActions";
import { ProfilePreview } from "./components/ProfilePreview";
import { useBusinessForm } from "./useBusinessForm";

export function BusinessProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { canManageBusiness } = usePermissions();
  const { form, request } = useBusinessForm();
  const { control } = form;
  const [name, phone, address] = useWatch({ control, name: ["name", "phone", "address"] });
  const preview = <ProfilePreview name={name} phone={phone} address={address} />;

  if (!canManageBusiness) {
    return (
      <Screen title={t("business.title")} toolbar={<TrialBanner />}>
        <ScreenScroll>{preview}</ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("business.title")}
      toolbar={<OfflineBanner title={t("business.offline")} />}
      footer={
        <Button
          label={t("business.save")}
          isFlexible
          isBusy={request.isPending}
          onPress={request.sendRequest}
        />
      }
    >
      <ScreenScroll>
        <ErrorBanner error={request.error} />
        {preview}
        <LogoActions />
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t("business.name")}
            {...NAME_INPUT_PROPS}
            onSubmitEditing={() => form.setFocus("phone")}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t("business.phone")}
            inputMode="tel"
            autoComplete="tel"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("address")}
          />
          <FormTextField
            control={control}
            name="address"
            label={t("business.address")}
            autoComplete="street-address"
            multiline
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
