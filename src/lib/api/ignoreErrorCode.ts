import { getRequestFailure } from "./errors";
import type { ErrorCode } from "./types";

/** Resolves to null if `request` fails with `code`, such as `not_found` for a repeated deletion. */
export async function ignoreErrorCode<Result>(
  code: ErrorCode,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getRequestFailure(error).code === code) return null;
    throw error;
  }
}
