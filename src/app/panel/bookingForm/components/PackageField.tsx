import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/forms/SelectField";
import { useTable } from "@/contexts/store";

import type { BookingForm } from "../bookingForm";

const NO_PACKAGE = "none";

/** Renders nothing for a business without packages. */
export function PackageField({ form: { control } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: "packageId" });
  const options = [...useTable("packages").values()]
    .filter(({ id, archived }) => !archived || id === formState.defaultValues?.packageId)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label, "tr"));
  if (options.length === 0) return null;

  return (
    <SelectField
      label={t("bookingForm.package")}
      options={[{ value: NO_PACKAGE, label: t("bookingForm.noPackage") }, ...options]}
      value={field.value ?? NO_PACKAGE}
      onChange={(value) => field.onChange(value === NO_PACKAGE ? null : value)}
    />
  );
}
