import { z } from "zod";

import { MAX_ADDRESS_LENGTH } from "@/constants/limits";
import type { Business } from "@/lib/api/types";
import { formatPhone } from "@/lib/phones";
import { buildTextSchema, nameSchema, phoneSchema } from "@/lib/validation";

export const businessFormSchema = z.object({
  name: nameSchema,
  phone: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(phoneSchema.nullable()),
  address: buildTextSchema(MAX_ADDRESS_LENGTH),
});

export type BusinessFormInput = z.input<typeof businessFormSchema>;
export type BusinessFormOutput = z.output<typeof businessFormSchema>;

export function buildBusinessFormInput({ name, phone, address }: Business): BusinessFormInput {
  return { name, phone: phone ? formatPhone(phone) : "", address };
}
