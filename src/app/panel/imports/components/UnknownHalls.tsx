import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { useTable } from "@/contexts/store";
import type { ImportReport } from "@/lib/spreadsheets";

/** A misread column has another text in every row. Further names appear as halls are added. */
const MAX_LISTED_HALL_COUNT = 3;

function listUnknownHallNames(report: ImportReport): string[] {
  const names = report.rows
    .flatMap((row) => row.errors)
    .filter((error) => error.code === "unknown_hall")
    .map((error) => error.text);
  return [...new Set(names)].slice(0, MAX_LISTED_HALL_COUNT);
}

interface UnknownHallsProps {
  report: ImportReport;
  onHallAdded: () => void;
}

/** Offers to add the halls that the file names and the business does not have. */
export function UnknownHalls({ report, onHallAdded }: UnknownHallsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const hallCount = useTable("halls").size;
  const [initialHallCount] = useState(hallCount);
  const reportHallAdded = useEffectEvent(onHallAdded);
  const names = listUnknownHallNames(report);

  useEffect(() => {
    if (hallCount > initialHallCount) reportHallAdded();
  }, [hallCount, initialHallCount]);

  if (names.length === 0) return null;
  return (
    <ListCard>
      {names.map((name) => (
        <ListRow
          key={name}
          icon={Plus}
          title={t("imports.addHall", { name })}
          subtitle={t("imports.addHallHint")}
          onPress={() => navigation.navigate("HallForm", { defaultName: name })}
        />
      ))}
    </ListCard>
  );
}
