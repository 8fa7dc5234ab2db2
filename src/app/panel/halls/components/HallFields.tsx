import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { Controller, FormProvider, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { SwitchRow } from "@/components/SwitchRow";

import type { HallEditorInput, HallEditorOutput } from "../hallForm";

import { HallInputs } from "./HallInputs";

interface HallFieldsProps {
  form: UseFormReturn<HallEditorInput, unknown, HallEditorOutput>;
  canArchive: boolean;
}

export function HallFields({ form, canArchive }: HallFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <Card>
        <HallInputs />
      </Card>
      {canArchive && (
        <ListCard>
          <Controller
            control={form.control}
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
    </FormProvider>
  );
}
