import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { FormAmountField } from "@/components/forms/AmountField";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { FormTextField } from "@/components/forms/TextField";
import { ShareCardSheet } from "@/components/goldCard/ShareCardSheet";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useDialog } from "@/contexts/dialog";
import { usePermissions } from "@/contexts/membership";
import type { Package } from "@/lib/api/types";

import { type PackageEditorParams, usePackageForm } from "../usePackageForm";

import { ArchivedBanner } from "./ArchivedBanner";
import { LivePreview } from "./LivePreview";
import { MenuItemsField } from "./MenuItemsField";
import { PackageActions } from "./PackageActions";

interface PackageEditorProps {
  params: PackageEditorParams;
  /** The stored package, or undefined for a new one. */
  menuPackage: Package | undefined;
}

export function PackageEditor({ params, menuPackage }: PackageEditorProps): ReactNode {
  const { t } = useTranslation();
  const { isOwner } = usePermissions();
  const { showDialog } = useDialog();
  const { form, rejectedChange, savePackage } = usePackageForm(params);
  const { control } = form;
  const shareCard = form.handleSubmit((content) =>
    showDialog(<ShareCardSheet content={content} isPriceOptional />),
  );

  return (
    <Screen
      title={menuPackage?.name ?? t("packages.add")}
      headerAction={
        <IconButton
          icon={Share2}
          label={t("packages.share.title")}
          onPress={() => void shareCard()}
        />
      }
      toolbar={<ArchivedBanner menuPackage={menuPackage} />}
      footer={<Button label={t("packages.editor.save")} isFlexible onPress={savePackage} />}
    >
      <ScreenScroll>
        <RejectionBanner change={rejectedChange} />
        <LivePreview form={form} />
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t("packages.editor.name")}
            placeholder={t("packages.editor.namePlaceholder")}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(isOwner ? "pricePerGuest" : "newItem")}
          />
          {isOwner && (
            <FormAmountField
              control={control}
              name="pricePerGuest"
              label={t("packages.editor.price")}
              hint={t("packages.editor.priceHint")}
            />
          )}
        </Card>
        <MenuItemsField form={form} />
        <Card>
          <FormTextField
            control={control}
            name="notes"
            label={t("packages.editor.notes")}
            hint={t("packages.editor.notesHint")}
            multiline
          />
        </Card>
        {menuPackage && <PackageActions menuPackage={menuPackage} />}
      </ScreenScroll>
    </Screen>
  );
}
