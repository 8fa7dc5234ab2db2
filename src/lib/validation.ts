/** Schemas for fields that several forms share. Their messages match the server's field errors. */

import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/constants/limits";
import { describeFieldError } from "@/i18n/errorMessages";

import type { FieldError } from "./api/types";
import { normalizePhone } from "./phones";

/** Builds zod's error option. The message is translated at validation time. */
export function buildErrorOption(
  code: FieldError["code"],
  limit?: number,
): { error: () => string } {
  return { error: () => describeFieldError({ code, limit }) };
}

export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, buildErrorOption("too_long", maxLength));
}

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).min(1, buildErrorOption("required"));

export const notesSchema = buildTextSchema(MAX_NOTES_LENGTH);

/** Outputs E.164. */
export const phoneSchema = nameSchema
  .transform(normalizePhone)
  .pipe(z.string(buildErrorOption("invalid_phone")));

/** Reads a count from 1 to `maximum`, typed as "1200", "1.200" or "1,200". */
export function buildCountSchema(maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, buildErrorOption("required"))
    .regex(/^\d+([., ]\d{3})*$/, buildErrorOption("invalid"))
    .transform((text) => Number(text.replace(/\D/g, "")))
    .pipe(
      z
        .number()
        .min(1, buildErrorOption("too_small", 1))
        .max(maximum, buildErrorOption("too_large", maximum)),
    );
}

/** Reads an empty field as null, and any other text with `schema`. */
export function buildOptionalSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
