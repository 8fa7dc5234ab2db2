import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SessionsField } from "@/components/forms/SessionsField";
import { FormTextField } from "@/components/forms/TextField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { type Change, pickChangedFields } from "@/lib/sync/changes";

import { buildHallFormInput, type HallFormOutput, hallFormSchema } from "./hallForm";

export function HallFormScreen({ route, navigation }: PanelScreenProps<"HallForm">): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { rejectedChangeId } = route.params;
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const rejectedFields = rejectedChange?.entity === "halls" ? rejectedChange.payload : {};
  const [recordId] = useState(
    () => rejectedChange?.recordId ?? route.params.hallId ?? device.generateId(),
  );
  // Kept from when the form opened, so that another phone's change is not sent back as an edit.
  const [initialHall] = useState(useTable("halls").get(recordId));
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(hallFormSchema),
    defaultValues: buildHallFormInput({ ...initialHall, ...rejectedFields }),
  });
  const saveForm = useSaveForm(formState.isDirty);

  async function saveHall(values: HallFormOutput): Promise<void> {
    const change: Change = initialHall
      ? { entity: "halls", op: "update", recordId, payload: pickChangedFields(initialHall, values) }
      : { entity: "halls", op: "create", recordId, payload: values };
    const isSaved = await saveForm([change], {
      successMessage: t("halls.saved"),
      rejectedChangeId,
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      title={t(initialHall ? "halls.editTitle" : "halls.newTitle")}
      leadingButton="close"
      footer={<Button label={t("halls.save")} isFlexible onPress={handleSubmit(saveHall)} />}
    >
      <ScreenScroll>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t("halls.name")}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("capacity")}
          />
          <FormTextField
            control={control}
            name="capacity"
            label={t("halls.capacity")}
            inputMode="numeric"
          />
          <Controller
            control={control}
            name="sessions"
            render={({ field, fieldState }) => (
              <SessionsField
                label={t("halls.sessions")}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
