import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Row } from "@/components/layout";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { describeRequestError } from "@/i18n/errorMessages";
import { readBody } from "@/lib/api/apiClient";
import type { Offer } from "@/lib/api/types";

import { useOfferLink } from "../useOfferLink";

export function OfferActions({ offer, isOpen }: { offer: Offer; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useSyncEngine();
  const { sharing } = useServices();
  const { showError } = useToast();
  const { copyLink } = useOfferLink();
  const business = useBusiness();
  const isOnline = useSyncStatus((status) => status.isOnline);

  async function sharePdf(): Promise<void> {
    const params = { path: { id: offer.id } };
    const fileName = t("offers.detail.fileName", { business: business.name, lng: offer.language });
    try {
      const { html } = await readBody(apiClient.GET("/offers/{id}/cards", { params }));
      await sharing
        .sharePdf({ fileName, html, marginPoints: 0 })
        .catch(() => showError(t("errors.shareFailed")));
    } catch (error) {
      showError(describeRequestError(error));
    }
  }

  return (
    <Row align="stretch">
      {isOpen && (
        <Button
          label={t("offers.detail.copyLink")}
          icon={Link}
          variant="secondary"
          isFlexible
          isDisabled={!isOnline}
          onPress={() => copyLink(offer)}
        />
      )}
      <Button
        label={t("offers.detail.sharePdf")}
        icon={FileText}
        variant="secondary"
        isFlexible
        isDisabled={!isOnline}
        onPress={sharePdf}
      />
    </Row>
  );
}
