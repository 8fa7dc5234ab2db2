import type { ErrorCode, Schemas } from "./types";

/** Why a request failed, as plain data that the queue can store. */
export interface RequestFailure extends Pick<
  Schemas["ErrorResponse"],
  "fieldErrors" | "bookingIds"
> {
  /** Null when no response arrived. */
  status: number | null;
  code: ErrorCode | "unreachable";
}

/** The server answered with a status other than 2xx. */
export class ApiError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`request failed with status=${String(failure.status)} code=${failure.code}`);
  }
}

/** `fetch` reports a timeout or a lost connection with an error type that differs by platform. */
export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof ApiError ? error.failure : { status: null, code: "unreachable" };
}

export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  const body: unknown = await response.json().catch(() => null);
  if (!isErrorResponse(body)) {
    return new ApiError({ status, code: getCodeForStatus(status) });
  }
  const { code, fieldErrors, bookingIds } = body;
  return new ApiError({ status, code, fieldErrors, bookingIds });
}

function isErrorResponse(body: unknown): body is Schemas["ErrorResponse"] {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** A proxy's errors, and the server's own 413, have no JSON body. */
function getCodeForStatus(status: number): ErrorCode {
  if (status === 413) return "payload_too_large";
  if (status === 429) return "rate_limited";
  return status >= 500 ? "service_unavailable" : "bad_request";
}
