import type { Schemas } from "@/lib/api/types";

export type Invite = Schemas["InviteRecord"];

export const INVITE_CODE_LENGTH = 8;

/** Splits `code` into two groups, which are easier to read aloud. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Reads a typed code, or finds the code in a pasted invitation, which chat apps copy whole. */
export function parseInviteCode(text: string): string {
  const formattedCode = text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/g)?.at(-1);
  return (formattedCode ?? text).replace(/[^a-z\d]/gi, "").toUpperCase();
}
