import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { type RequestState, useRequest } from "@/contexts/useRequest";
import { describeFieldError } from "@/i18n/errorMessages";
import { getRequestFailure } from "@/lib/api/errors";

/**
 * Validates `form` and passes its output to `sendValues`. The server's field errors appear at
 * their fields; any other failure becomes the result's `error`.
 */
export function useFormRequest<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
): RequestState {
  const isFieldName = (name: string): name is FieldPath<Values> => name in form.getValues();

  return useRequest(async () => {
    try {
      await form.handleSubmit((values) => sendValues(values))();
    } catch (error) {
      const fieldErrors = Object.entries(getRequestFailure(error).fieldErrors ?? {});
      if (fieldErrors.length === 0) throw error;
      for (const [name, fieldError] of fieldErrors) {
        if (!isFieldName(name)) throw error;
        form.setError(name, { message: describeFieldError(fieldError) });
      }
    }
  });
}
