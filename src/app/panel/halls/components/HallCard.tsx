import Archive from "lucide-react-native/icons/archive";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { IconAvatar } from "@/components/Avatar";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import type { Hall } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

export function HallCard({ hall, onPress }: { hall: Hall; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const sessionNames = hall.sessions.map((session) => t(`common.session.${session}`));
  return (
    <ListCard>
      <ListRow
        leading={
          hall.archived ? (
            <IconAvatar icon={Archive} tone="neutral" />
          ) : (
            <IconAvatar icon={Landmark} />
          )
        }
        title={hall.name}
        subtitle={joinDetails([
          t("halls.guestCapacity", { capacity: hall.capacity }),
          ...sessionNames,
        ])}
        trailing={<SyncBadge recordId={hall.id} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
