import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import type { RequestState } from "@/contexts/useRequest";

/** The gold button that sends `request`, under the reason for its last failure. */
export function SubmitButton({
  label,
  request,
}: {
  label: string;
  request: RequestState;
}): ReactNode {
  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        variant="gold"
        label={label}
        isBusy={request.isPending}
        onPress={request.sendRequest}
      />
    </>
  );
}
