import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { useLocalState } from "@/contexts/store";
import { describeFailure } from "@/i18n/errorMessages";
import type { PendingChange } from "@/lib/sync/changes";
import { listDependents } from "@/lib/sync/dependents";

import { describeFieldErrors } from "../descriptions/fields";

import { ChangeSummary, RelatedChanges } from "./ChangeSummary";
import { RejectionActions } from "./RejectionActions";

/** A rejected or flagged change. A flagged one has no actions: the server may already have it. */
export function FailedChangeCard({ change }: { change: PendingChange }): ReactNode {
  const { t } = useTranslation();
  const queue = useLocalState((state) => state.queue);
  const dependents = listDependents(queue, ({ id }) => id === change.id);
  const isRejected = change.status === "rejected";

  return (
    <Card stripeColor={isRejected ? "danger" : "optionMarker"}>
      <ChangeSummary change={change} />
      <FailureReason change={change} />
      <RelatedChanges title={t("sync.pending.dependents")} changes={dependents} />
      {isRejected && <RejectionActions change={change} />}
    </Card>
  );
}

function FailureReason({ change }: { change: PendingChange }): ReactNode {
  const { t } = useTranslation();
  if (change.status !== "rejected" || change.lastError === null) {
    const title = t("sync.pending.attempts", { count: change.attempts });
    return <Banner tone="option" icon={CloudAlert} title={title} />;
  }
  const fieldErrors = describeFieldErrors(change.lastError);
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={describeFailure(change.lastError)}
      message={fieldErrors.length > 0 ? fieldErrors.join("\n") : undefined}
    />
  );
}
