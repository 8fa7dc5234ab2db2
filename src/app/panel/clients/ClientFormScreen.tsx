import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { FormTextField } from "@/components/forms/TextField";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MissingRecordState } from "@/components/states";
import { useTable } from "@/contexts/store";
import { useEditedRecord } from "@/contexts/useEditedRecord";
import { useRejectedChange } from "@/contexts/useRejectedChange";

import {
  buildClientChange,
  buildClientFormInput,
  buildClientFormSchema,
  type ClientFormValues,
} from "./clientForm";
import { ClientSuggestions } from "./components/ClientSuggestions";
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from "./inputProps";

export function ClientFormScreen({ route, navigation }: PanelScreenProps<"ClientForm">): ReactNode {
  const { t } = useTranslation();
  const { clientId, rejectedChangeId } = route.params;
  const clients = useTable("clients");
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const rejectedFields = rejectedChange?.entity === "clients" ? rejectedChange.payload : {};
  const { recordId, initialRecord, isNew } = useEditedRecord(clients, clientId, rejectedChange);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(buildClientFormSchema(initialRecord)),
    defaultValues: buildClientFormInput({ ...initialRecord, ...rejectedFields }),
    errors: useRejectedFieldErrors(rejectedChange),
  });
  const [name, phone] = useWatch({ control, name: ["name", "phone"] });
  const isErased = !isNew && !clients.has(recordId);
  const saveForm = useSaveForm(formState.isDirty && !isErased);
  const title = t(isNew ? "clients.form.newTitle" : "clients.form.editTitle");

  async function saveClient(values: ClientFormValues): Promise<void> {
    const isSaved = await saveForm([buildClientChange(recordId, initialRecord, values)], {
      successMessage: t("clients.form.saved"),
      rejectedChangeId,
    });
    if (!isSaved) return;
    if (isNew && !rejectedChange) navigation.replace("ClientDetail", { clientId: recordId });
    else navigation.goBack();
  }

  if (isErased) {
    return (
      <Screen title={title} leadingButton="close">
        <MissingRecordState onBack={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      leadingButton="close"
      footer={
        <Button label={t("clients.form.save")} isFlexible onPress={handleSubmit(saveClient)} />
      }
    >
      <ScreenScroll>
        <RejectionBanner change={rejectedChange} />
        <Card>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="name"
            label={t("clients.name")}
            autoFocus={isNew}
            onSubmitEditing={() => setFocus("phone")}
          />
          <FormTextField
            {...PHONE_INPUT_PROPS}
            control={control}
            name="phone"
            label={t("clients.phone")}
            hint={initialRecord?.phone === null ? t("clients.form.optionalPhoneHint") : undefined}
          />
          {isNew && (
            <ClientSuggestions
              name={name}
              phone={phone}
              onSelect={(id) => navigation.replace("ClientDetail", { clientId: id })}
            />
          )}
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="notes"
            label={t("common.notes")}
            placeholder={t("clients.form.notesPlaceholder")}
            multiline
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
