import { z } from "zod";

import { HALL_SESSIONS } from "@/lib/availability/slots";
import { buildErrorOption, nameSchema } from "@/lib/validation";

/** The date pickers keep `dateTo` between `dateFrom` and the latest event date. */
export const closureFormSchema = z.object({
  hallId: z.string().nullable(),
  dateFrom: z.string(),
  dateTo: z.string(),
  sessions: z.array(z.enum(HALL_SESSIONS)).min(1, buildErrorOption("too_few", 1)),
  reason: nameSchema,
});

export type ClosureFormValues = z.infer<typeof closureFormSchema>;

export function buildClosureFormValues(hallId: string | null, date: string): ClosureFormValues {
  return { hallId, dateFrom: date, dateTo: date, sessions: [...HALL_SESSIONS], reason: "" };
}
