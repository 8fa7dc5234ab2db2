import { z } from "zod";

import { MAX_CAPACITY } from "@/constants/limits";
import type { Hall } from "@/lib/api/types";
import { HALL_SESSIONS } from "@/lib/availability/slots";
import { buildCountSchema, buildErrorOption, nameSchema } from "@/lib/validation";

export const hallFormSchema = z.object({
  name: nameSchema,
  capacity: buildCountSchema(MAX_CAPACITY),
  sessions: z.array(z.enum(HALL_SESSIONS)).min(1, buildErrorOption("too_few", 1)),
});

export type HallFormInput = z.input<typeof hallFormSchema>;
export type HallFormOutput = z.output<typeof hallFormSchema>;

export function buildHallFormInput(hall: Partial<Hall>): HallFormInput {
  return {
    name: hall.name ?? "",
    capacity: hall.capacity?.toString() ?? "",
    sessions: hall.sessions ?? [...HALL_SESSIONS],
  };
}
