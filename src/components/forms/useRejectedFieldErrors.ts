import { useState } from "react";
import type { FieldError } from "react-hook-form";

import { describeFieldError } from "@/i18n/errorMessages";
import type { PendingChange } from "@/lib/sync/changes";

/** Returns the field errors of a rejected `change`, for the `errors` option of `useForm`. */
export function useRejectedFieldErrors(
  change: PendingChange | undefined,
): Record<string, FieldError> {
  // `useForm` applies the option again whenever its identity changes.
  const [errors] = useState(() =>
    Object.fromEntries(
      Object.entries(change?.lastError?.fieldErrors ?? {}).map(([fieldName, error]) => [
        fieldName,
        { type: "server", message: describeFieldError(error) },
      ]),
    ),
  );
  return errors;
}
