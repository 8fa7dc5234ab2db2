import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Tag from "lucide-react-native/icons/tag";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { EmptyState } from "@/components/states";

export const LIST_NAMES = ["due", "overdue", "unpriced"] as const;
export type ListName = (typeof LIST_NAMES)[number];

const LIST_ICONS = { due: Wallet, overdue: CircleCheck, unpriced: Tag };

export function EmptyDueList({ listName }: { listName: ListName }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  return (
    <EmptyState
      icon={LIST_ICONS[listName]}
      title={t(`payments.overview.empty.${listName}.title`)}
      message={t(`payments.overview.empty.${listName}.message`)}
      action={{
        label: t("payments.overview.openCalendar"),
        icon: CalendarDays,
        onPress: () => navigation.navigate("Main", { screen: "Calendar" }),
      }}
    />
  );
}
