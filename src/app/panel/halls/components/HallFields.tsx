import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { SwitchRow } from "@/components/SwitchRow";
import { SessionsField } from "@/components/forms/SessionsField";
import { FormTextField } from "@/components/forms/TextField";

import type { HallEditorInput, HallEditorOutput } from "../hallForm";

interface HallFieldsProps {
  form: UseFormReturn<HallEditorInput, unknown, HallEditorOutput>;
  canArchive: boolean;
}

export function HallFields({
  form: { control, setFocus },
  canArchive,
}: HallFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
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
          hint={t("halls.capacityHint")}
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
      {canArchive && (
        <ListCard>
          <Controller
            control={control}
            name="archived"
            render={({ field }) => (
              <SwitchRow
                icon={Archive}
                title={t("halls.archived")}
                subtitle={t("halls.archivedHint")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
    </>
  );
}
