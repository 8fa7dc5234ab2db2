import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Hall } from "@/lib/api/types";

import { Chip, ChipScroller } from "./Chip";

interface HallChipsProps {
  halls: readonly Hall[];
  /** Null selects all halls. */
  hallId: string | null;
  onChange: (hallId: string | null) => void;
}

export function HallChips({ halls, hallId, onChange }: HallChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {halls.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === hallId} onPress={() => onChange(id)} />
      ))}
      {halls.length > 1 && (
        <Chip
          label={t("common.allHalls")}
          isSelected={hallId === null}
          onPress={() => onChange(null)}
        />
      )}
    </ChipScroller>
  );
}
