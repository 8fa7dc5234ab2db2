import Plus from "lucide-react-native/icons/plus";
import UtensilsCrossed from "lucide-react-native/icons/utensils-crossed";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { ClientPicker } from "@/app/panel/clients/components/ClientPicker";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import { listActivePackages } from "@/lib/packages/packages";

import { OfferOptions } from "./components/OfferOptions";
import { PackageChecklist } from "./components/PackageChecklist";
import { SendButtons } from "./components/SendButtons";
import { SendErrorBanner } from "./components/SendErrorBanner";
import { useOfferForm } from "./useOfferForm";

export function SendOfferScreen({ route, navigation }: PanelScreenProps<"SendOffer">): ReactNode {
  const { t } = useTranslation();
  const { clients, packages } = useTables();
  const { canManageBusiness } = usePermissions();
  const { form, error, isSending, sendOffer } = useOfferForm(route.params);
  const {
    field: { value: client, onChange: setClient },
    fieldState,
  } = useController({ control: form.control, name: "client" });
  const hasPhone = client.kind === "new" || Boolean(clients.get(client.clientId)?.phone);

  if (listActivePackages(packages).length === 0) {
    return (
      <Screen title={t("offers.send.title")} leadingButton="close">
        <EmptyState
          icon={UtensilsCrossed}
          title={t("offers.send.noPackagesTitle")}
          message={t("offers.send.noPackagesMessage")}
          action={{
            label: t("packages.add"),
            icon: Plus,
            onPress: () => navigation.navigate("PackageEditor", {}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("offers.send.title")}
      leadingButton="close"
      toolbar={
        <>
          <TrialBanner />
          <OfflineBanner title={t("offers.send.offline")} />
        </>
      }
      footer={
        <SendButtons
          messageLabel={t("offers.send.message")}
          hasPhone={hasPhone}
          isBusy={isSending}
          isDisabled={!canManageBusiness}
          onSend={sendOffer}
        />
      }
    >
      <ScreenScroll>
        <SendErrorBanner error={error} />
        <ClientPicker value={client} onChange={setClient} isInvalid={fieldState.invalid} />
        {!hasPhone && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t("offers.send.noPhone")}
          </AppText>
        )}
        <PackageChecklist form={form} />
        <OfferOptions form={form} />
      </ScreenScroll>
    </Screen>
  );
}
