import { z } from "zod";

import type { Client } from "@/lib/api/types";
import { formatPhone } from "@/lib/phones";
import { type Change, pickChangedFields } from "@/lib/sync/changes";
import { buildOptionalSchema, nameSchema, notesSchema, phoneSchema } from "@/lib/validation";

export type ClientFormValues = Record<"name" | "phone" | "notes", string>;

const optionalPhoneSchema = buildOptionalSchema(phoneSchema).transform((phone) => phone ?? "");

/** Only a client who was imported without a phone may be saved without one. */
export function buildClientFormSchema(
  initialClient: Client | undefined,
): z.ZodType<ClientFormValues, ClientFormValues> {
  return z.object({
    name: nameSchema,
    phone: initialClient?.phone === null ? optionalPhoneSchema : phoneSchema,
    notes: notesSchema,
  });
}

export function buildClientFormInput({ name, phone, notes }: Partial<Client>): ClientFormValues {
  return { name: name ?? "", phone: phone ? formatPhone(phone) : "", notes: notes ?? "" };
}

export function buildClientChange(
  recordId: string,
  initialClient: Client | undefined,
  values: ClientFormValues,
): Change {
  if (!initialClient) return { entity: "clients", op: "create", recordId, payload: values };
  const payload = pickChangedFields({ ...initialClient, phone: initialClient.phone ?? "" }, values);
  return { entity: "clients", op: "update", recordId, payload };
}
