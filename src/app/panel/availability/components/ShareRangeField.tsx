import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { Field } from "@/components/forms/Field";
import { useToday } from "@/contexts/clock";
import {
  getShareRange,
  SHARE_DAY_COUNTS,
  type ShareSettings,
} from "@/lib/availability/shareSettings";

import { DateRangeFields } from "./DateRangeFields";

interface ShareRangeFieldProps {
  value: ShareSettings["range"];
  onChange: (range: ShareSettings["range"]) => void;
}

export function ShareRangeField({ value, onChange }: ShareRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const dateRange = getShareRange(value, useToday());
  const selectedOption = "dayCount" in value ? String(value.dayCount) : "custom";
  const dayCountOptions = SHARE_DAY_COUNTS.map((count) => ({
    value: String(count),
    label: t("availability.share.dayCount", { count }),
  }));

  function selectOption(option: string): void {
    const dayCount = SHARE_DAY_COUNTS.find((count) => String(count) === option);
    onChange(dayCount === undefined ? dateRange : { dayCount });
  }

  return (
    <>
      <Field label={t("availability.share.range")}>
        <SegmentedControl
          label={t("availability.share.range")}
          options={[...dayCountOptions, { value: "custom", label: t("availability.share.custom") }]}
          value={selectedOption}
          onChange={selectOption}
        />
      </Field>
      {selectedOption === "custom" && <DateRangeFields value={dateRange} onChange={onChange} />}
    </>
  );
}
