import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CountedSectionTitle } from "@/components/CountedSectionTitle";
import { FieldErrorText } from "@/components/forms/Field";
import { MAX_OFFER_PACKAGE_COUNT } from "@/constants/limits";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { toggleItem } from "@/lib/collections";
import { listActivePackages, listArchivedPackages } from "@/lib/packages/packages";

import type { OfferForm } from "../offerForm";

import { PackageCheckbox } from "./PackageCheckbox";

export function PackageChecklist({ form: { control } }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const packages = useTable("packages");
  const {
    field: { value: selectedIds, onChange },
    fieldState,
  } = useController({ control, name: "packageIds" });
  // A selected package that another phone has archived stays listed, so that it can be deselected.
  const archivedSelection = listArchivedPackages(packages).filter(({ id }) =>
    selectedIds.includes(id),
  );

  function togglePackage(packageId: string): void {
    haptics.playSelection();
    onChange(toggleItem(selectedIds, packageId));
  }

  return (
    <Card>
      <CountedSectionTitle
        title={t("offers.send.packages")}
        count={selectedIds.length}
        limit={MAX_OFFER_PACKAGE_COUNT}
      />
      <FieldErrorText message={fieldState.error?.message} />
      {[...archivedSelection, ...listActivePackages(packages)].map((menuPackage) => (
        <PackageCheckbox
          key={menuPackage.id}
          menuPackage={menuPackage}
          selectionIndex={selectedIds.indexOf(menuPackage.id)}
          isLimitReached={selectedIds.length >= MAX_OFFER_PACKAGE_COUNT}
          onPress={() => togglePackage(menuPackage.id)}
        />
      ))}
      <AppText variant="caption" color="secondaryText">
        {t("offers.send.packagesHint", { limit: MAX_OFFER_PACKAGE_COUNT })}
      </AppText>
    </Card>
  );
}
