import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { Column } from "@/components/layout";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useLocalState, useSyncEngine, useSyncStatus } from "@/contexts/store";
import type { PendingChange } from "@/lib/sync/changes";
import {
  isFailed,
  listUnblockedChanges,
  listUnsentChanges,
  selectNextChange,
} from "@/lib/sync/queue";

import { ChangeSummary } from "./components/ChangeSummary";
import { FailedChangeCard } from "./components/FailedChangeCard";
import { SummaryBanner } from "./components/SummaryBanner";
import { useSyncSummary } from "./useSyncSummary";

export function PendingChangesScreen({
  navigation,
}: PanelScreenProps<"PendingChanges">): ReactNode {
  const { t } = useTranslation();
  const { syncLoop } = useSyncEngine();
  const { isReadOnly } = usePermissions();
  const summary = useSyncSummary();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const queue = listUnsentChanges(useLocalState((state) => state.queue));
  const failedChanges = queue.filter(isFailed);
  const canSend = isOnline && !isReadOnly && selectNextChange(queue, new Set()) !== null;

  return (
    <Screen
      title={t("sync.pending.title")}
      footer={
        canSend && (
          <Button
            label={t("sync.pending.sendNow")}
            icon={CloudUpload}
            isFlexible
            onPress={() => syncLoop.requestSync()}
          />
        )
      }
    >
      <ScreenList
        data={[...failedChanges, ...listUnblockedChanges(queue)]}
        renderItem={({ item: change, index }) =>
          isFailed(change) ? (
            <FailedChangeCard change={change} />
          ) : (
            <WaitingChangeCard change={change} hasHeading={index === failedChanges.length} />
          )
        }
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          summary.condition === "synced" ? null : <SummaryBanner summary={summary} hasExplanation />
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="booked"
            title={t("sync.pending.emptyTitle")}
            message={t("sync.pending.emptyMessage")}
            action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

interface WaitingChangeCardProps {
  change: PendingChange;
  hasHeading: boolean;
}

function WaitingChangeCard({ change, hasHeading }: WaitingChangeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      {hasHeading && <SectionTitle title={t("sync.pending.waitingSection")} isInset />}
      <Card>
        <ChangeSummary change={change} />
      </Card>
    </Column>
  );
}
