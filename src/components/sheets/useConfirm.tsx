import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/layout";
import { spacing } from "@/constants/theme";
import { useDialog } from "@/contexts/dialog";

import { Sheet } from "./Sheet";

interface Confirmation {
  title: string;
  message: string;
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question on a sheet and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog, hideDialog } = useDialog();

  return ({ title, message, details, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      function closeSheet(isConfirmed: boolean): void {
        hideDialog();
        resolve(isConfirmed);
      }

      const buttons = (
        <Column gap={spacing.small} isFlexible>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => closeSheet(true)}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={() => closeSheet(false)}
          />
        </Column>
      );
      showDialog(
        <Sheet title={title} footer={buttons} onClose={() => closeSheet(false)}>
          <AppText color="secondaryText">{message}</AppText>
          {details}
        </Sheet>,
      );
    });
}
