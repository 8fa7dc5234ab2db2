import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { describeFailure } from "@/i18n/errorMessages";
import type { PendingChange } from "@/lib/sync/changes";

import { Banner } from "../Banner";

/** Shows why the server rejected the change that a form corrects. Renders nothing without one. */
export function RejectionBanner({ change }: { change: PendingChange | undefined }): ReactNode {
  if (!change?.lastError) return null;
  return <Banner tone="danger" icon={CircleAlert} title={describeFailure(change.lastError)} />;
}
