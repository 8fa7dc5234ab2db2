import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { describeRequestError } from "@/i18n/errorMessages";

import { Banner } from "./Banner";
import { ScrollIntoView } from "./ScrollIntoView";
import { useAnnouncement } from "./useAnnouncement";

/** Shows why a request failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const message = error === null ? undefined : describeRequestError(error);
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <ScrollIntoView>
      <Banner tone="danger" icon={CircleAlert} title={message} />
    </ScrollIntoView>
  );
}
