import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { describeRequestError } from "@/i18n/errorMessages";

import { Banner } from "./Banner";
import { ScrollIntoView } from "./ScrollIntoView";

/** Shows why a request failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  if (error === null) return null;
  return (
    <ScrollIntoView>
      <Banner tone="danger" icon={CircleAlert} title={describeRequestError(error)} />
    </ScrollIntoView>
  );
}
