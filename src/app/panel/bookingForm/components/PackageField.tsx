import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/forms/SelectField";
import { useTable } from "@/contexts/store";
import { listActivePackages } from "@/lib/packages/packages";

import type { BookingForm } from "../bookingForm";

const NO_PACKAGE = "none";

/** Renders nothing for a business without packages. */
export function PackageField({ form: { control } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: "packageId" });
  const packages = useTable("packages");
  const initialPackage = packages.get(formState.defaultValues?.packageId ?? "");
  const options = listActivePackages(packages)
    .concat(initialPackage?.archived ? [initialPackage] : [])
    .map(({ id, name }) => ({ value: id, label: name }));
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
