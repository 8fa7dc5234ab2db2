import { useMutation } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorBanner } from "@/components/ErrorBanner";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout";
import { useConfirm } from "@/components/sheets/useConfirm";
import { MINUTE_MS } from "@/constants/time";
import { useBusiness } from "@/contexts/membership";
import { useServices } from "@/contexts/services";
import { useSyncEngine, useSyncStatus } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { buildUploadOptions } from "@/lib/api/uploads";
import type { PickedFile } from "@/services/types";

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Uploads or removes the logo at once, independently of the profile's save button. */
export function LogoActions(): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const syncEngine = useSyncEngine();
  const { showSuccess, showError } = useToast();
  const confirm = useConfirm();
  const hasLogo = useBusiness().logoId !== null;
  const isOnline = useSyncStatus((status) => status.isOnline);

  const {
    mutate: setLogo,
    error,
    isPending,
  } = useMutation({
    async mutationFn(file: PickedFile | null) {
      const apiClient = syncEngine.createApiClient(UPLOAD_TIMEOUT_MS);
      if (file) await apiClient.PUT("/business/logo", { ...buildUploadOptions(file) });
      else await apiClient.DELETE("/business/logo");
      void syncEngine.syncLoop.requestSync();
      showSuccess(t(file ? "business.logo.saved" : "business.logo.removed"));
    },
  });

  async function pickLogo(): Promise<void> {
    try {
      const file = await filePicker.pickImage();
      if (file) setLogo(file);
    } catch {
      showError(t("errors.request.invalid_image"));
    }
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("business.logo.removeTitle"),
      message: t("business.logo.removeMessage"),
      confirmLabel: t("business.logo.remove"),
      isDestructive: true,
    });
    if (isConfirmed) setLogo(null);
  }

  return (
    <Card>
      <Row>
        <Button
          label={t(hasLogo ? "business.logo.replace" : "business.logo.add")}
          icon={ImagePlus}
          variant="tinted"
          isFlexible
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={pickLogo}
        />
        {hasLogo && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t("business.logo.remove")}
            isDisabled={isPending || !isOnline}
            onPress={() => void removeLogo()}
          />
        )}
      </Row>
      <ErrorBanner error={error} />
      <AppText variant="caption" color="secondaryText">
        {t("business.logo.hint")}
      </AppText>
    </Card>
  );
}
