import { z } from "zod";

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/constants/limits";
import { i18n } from "@/i18n";
import { INVITE_CODE_LENGTH, parseInviteCode } from "@/lib/team/invites";
import { buildErrorOption, nameSchema } from "@/lib/validation";

import { CODE_LENGTH } from "./mailedCodes";

export const emailSchema = z
  .string()
  .trim()
  // A Turkish keyboard capitalizes "i" as "İ", whose lower case has a combining dot.
  .overwrite((email) => email.replaceAll("İ", "i").toLowerCase())
  .min(1, { error: () => i18n.t("auth.errors.emailRequired") })
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t("auth.errors.emailInvalid") })
  .regex(/^[ -~]*@/, { error: () => i18n.t("auth.errors.emailNotAscii") });

export const currentPasswordSchema = z
  .string()
  .min(1, buildErrorOption("required"))
  .max(MAX_PASSWORD_LENGTH, buildErrorOption("too_long", MAX_PASSWORD_LENGTH));

export const newPasswordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  buildErrorOption("too_short", MIN_PASSWORD_LENGTH),
);

/** Outputs null for an empty field. */
export const optionalPasswordSchema = z
  .string()
  .transform((password) => password || null)
  .pipe(newPasswordSchema.nullable());

export const inviteCodeSchema = z
  .string()
  .overwrite(parseInviteCode)
  .length(INVITE_CODE_LENGTH, {
    error: () => i18n.t("auth.errors.inviteCodeLength", { length: INVITE_CODE_LENGTH }),
  });

export const mailedCodeSchema = z
  .string()
  .length(CODE_LENGTH, { error: () => i18n.t("auth.code.errors.incomplete") });

export const profileSchema = z.object({ name: nameSchema });
