import { z } from "zod";

import {
  buildClientChoice,
  type ClientChoice,
  clientChoiceSchema,
} from "@/app/panel/clients/clientChoice";
import type { EventType, WaitlistEntry } from "@/lib/api/types";
import { EVENT_TYPES } from "@/lib/bookings/eventTypes";
import type { Tables } from "@/lib/sync/tables";
import { buildCountSchema, buildOptionalSchema, notesSchema } from "@/lib/validation";

export interface WaitlistFormInput {
  client: ClientChoice;
  eventType: EventType;
  guestCount: string;
  notes: string;
}

export interface WaitlistFormOutput extends Omit<WaitlistFormInput, "guestCount"> {
  guestCount: number | null;
}

export function buildWaitlistFormSchema(
  capacity: number,
): z.ZodType<WaitlistFormOutput, WaitlistFormInput> {
  return z.object({
    client: clientChoiceSchema,
    eventType: z.enum(EVENT_TYPES),
    guestCount: buildOptionalSchema(buildCountSchema(capacity)),
    notes: notesSchema,
  });
}

export function buildWaitlistFormInput(
  entry: Partial<WaitlistEntry> | null,
  clients: Tables["clients"],
): WaitlistFormInput {
  // The client of a rejected entry may have been erased.
  const client = clients.get(entry?.clientId ?? "");
  return {
    client: buildClientChoice(client?.id),
    eventType: entry?.eventType ?? "wedding",
    guestCount: entry?.guestCount?.toString() ?? "",
    notes: entry?.notes ?? "",
  };
}
