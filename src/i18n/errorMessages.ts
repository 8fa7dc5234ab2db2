import { getRequestFailure, type RequestFailure } from "@/lib/api/errors";
import type { FieldError } from "@/lib/api/types";
import { formatAmount, formatInteger } from "@/lib/formatting";

import { getCurrentLanguage, i18n } from ".";

// The second key of each lookup covers codes that a newer server may add.

export function describeFailure({ code }: RequestFailure): string {
  return i18n.t([`errors.request.${code}`, "errors.request.bad_request"]);
}

/** Describes whatever a call of the API client rejected with. */
export function describeRequestError(error: unknown): string {
  return describeFailure(getRequestFailure(error));
}

export function describeFieldError({ code, limit }: FieldError): string {
  const language = getCurrentLanguage();
  return i18n.t([`errors.field.${code}`, "errors.field.invalid"], {
    limit: formatInteger(limit ?? 0, language),
    amount: formatAmount(limit ?? 0, language),
  });
}
