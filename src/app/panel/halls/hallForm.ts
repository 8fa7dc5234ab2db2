import { z } from "zod";

import { MAX_CAPACITY } from "@/constants/limits";
import type { Hall } from "@/lib/api/types";
import { HALL_SESSIONS } from "@/lib/availability/slots";
import { type Change, pickChangedFields } from "@/lib/sync/changes";
import { buildCountSchema, buildErrorOption, nameSchema } from "@/lib/validation";

export const hallFormSchema = z.object({
  name: nameSchema,
  capacity: buildCountSchema(MAX_CAPACITY),
  sessions: z.array(z.enum(HALL_SESSIONS)).min(1, buildErrorOption("too_few", 1)),
});

export const hallEditorSchema = hallFormSchema.extend({ archived: z.boolean() });

export type HallFormInput = z.input<typeof hallFormSchema>;
export type HallEditorInput = z.input<typeof hallEditorSchema>;
export type HallEditorOutput = z.output<typeof hallEditorSchema>;

export function buildHallFormInput(hall: Partial<Hall>): HallFormInput {
  return {
    name: hall.name ?? "",
    capacity: hall.capacity?.toString() ?? "",
    sessions: hall.sessions ?? [...HALL_SESSIONS],
  };
}

export function buildHallChange(
  recordId: string,
  initialHall: Hall | undefined,
  values: HallEditorOutput,
): Change {
  if (!initialHall) {
    const { name, capacity, sessions } = values;
    return { entity: "halls", op: "create", recordId, payload: { name, capacity, sessions } };
  }
  const payload = pickChangedFields(initialHall, values);
  return { entity: "halls", op: "update", recordId, payload };
}
