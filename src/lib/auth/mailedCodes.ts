import { type ApiClient, readBody } from "@/lib/api/apiClient";
import type { Schemas } from "@/lib/api/types";

export const CODE_LENGTH = 6;

/** A sign-up is repeated in full for each new code, because its challenge holds the new account. */
export type CodeRequest = Schemas["CodeRequest"] | Schemas["SignUpRequest"];

/** Has the server mail a code, and resolves to the id of its challenge. */
export async function requestCode(apiClient: ApiClient, body: CodeRequest): Promise<string> {
  const request =
    "name" in body
      ? apiClient.POST("/auth/sign-up", { body })
      : apiClient.POST("/auth/request-code", { body });
  return (await readBody(request)).challengeId;
}

/** Reads the digits of `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, "");
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
