import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type PanelParamList, usePanelNavigation } from "@/app/navigation/routes";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { useSyncEngine } from "@/contexts/store";
import { useEditedRecord } from "@/contexts/useEditedRecord";
import { useFormatters } from "@/contexts/useFormatters";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { type CardContent, findCardContent, findQueuedPrice } from "@/lib/packages/packages";
import type { PendingChange } from "@/lib/sync/changes";

import {
  buildPackageChange,
  buildPackageFormInput,
  type PackageForm,
  packageFormSchema,
} from "./packageForm";

export type PackageEditorParams = PanelParamList["PackageEditor"];

interface PackageFormState {
  form: PackageForm;
  rejectedChange: PendingChange | undefined;
  savePackage: () => Promise<void>;
}

export function usePackageForm({
  packageId,
  sourcePackageId,
  rejectedChangeId,
}: PackageEditorParams): PackageFormState {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = usePanelNavigation();
  const { localStore } = useSyncEngine();
  // The state when the form opened: another phone's change must not be sent back as an edit.
  const [{ tables, queue }] = useState(() => localStore.state.getState());
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const { recordId, isNew } = useEditedRecord(tables.packages, packageId, rejectedChange);
  const initialContent = isNew ? undefined : findCardContent(tables, recordId);
  // The price of a rejected package waits in the queue, and is sent after the correction.
  const initialPrice = initialContent
    ? initialContent.pricePerGuest
    : findQueuedPrice(queue, recordId);

  function buildDefaultContent(): Partial<CardContent> {
    const source = findCardContent(tables, sourcePackageId ?? "");
    if (source) return { ...source, name: t("packages.editor.copyName", { name: source.name }) };
    const isCorrection =
      rejectedChange?.entity === "packages" || rejectedChange?.entity === "packagePrices";
    return {
      ...initialContent,
      pricePerGuest: initialPrice,
      ...(isCorrection && rejectedChange.payload),
    };
  }

  const form = useForm({
    resolver: zodResolver(packageFormSchema),
    defaultValues: buildPackageFormInput(buildDefaultContent(), language),
    errors: useRejectedFieldErrors(rejectedChange),
  });
  const saveForm = useSaveForm(form.formState.isDirty);

  async function savePackage({ pricePerGuest, ...fields }: CardContent): Promise<void> {
    const changes = [buildPackageChange(recordId, initialContent, fields)];
    if (pricePerGuest !== initialPrice) {
      changes.push({ entity: "packagePrices", op: "update", recordId, payload: { pricePerGuest } });
    }
    const isSaved = await saveForm(changes, {
      successMessage: t("packages.editor.saved"),
      rejectedChangeId,
    });
    if (isSaved) navigation.goBack();
  }

  return { form, rejectedChange, savePackage: form.handleSubmit(savePackage) };
}
