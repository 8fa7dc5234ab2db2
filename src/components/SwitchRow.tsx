import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useColors } from "@/contexts/theme";

import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.onFreeMarker, true: colors.bookedMarker }}
          thumbColor={colors.onBookedMarker}
        />
      }
    />
  );
}
