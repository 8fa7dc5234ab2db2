import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { clientChoiceSchema } from "@/app/panel/clients/clientChoice";
import type { PriceInput, PriceOutput, PriceSchema } from "@/app/panel/payments/priceForm";
import { MAX_CAPACITY } from "@/constants/limits";
import { describeFailure, describeFieldError } from "@/i18n/errorMessages";
import { HALL_SESSIONS } from "@/lib/availability/slots";
import type { DraftContext } from "@/lib/bookings/draft";
import { EVENT_TYPES } from "@/lib/bookings/eventTypes";
import { findSlotConflict, listDraftErrors } from "@/lib/bookings/validation";
import {
  buildCountSchema,
  buildErrorOption,
  buildOptionalSchema,
  notesSchema,
} from "@/lib/validation";

/** An empty field gives null. `listDraftErrors` decides whether that is allowed. */
export const guestCountSchema = buildOptionalSchema(buildCountSchema(MAX_CAPACITY));

const fieldsSchema = z.object({
  client: clientChoiceSchema,
  hallId: z.string(),
  date: z.string().min(1, buildErrorOption("required")),
  session: z.enum(HALL_SESSIONS),
  eventType: z.enum(EVENT_TYPES),
  guestCount: guestCountSchema,
  packageId: z.string().nullable(),
  status: z.enum(["option", "booked", "completed", "cancelled"]),
  optionExpiryDate: z.string(),
  notes: notesSchema,
});

export type BookingFieldsInput = z.input<typeof fieldsSchema>;
type BookingFormInput = BookingFieldsInput & { price: PriceInput };
export type BookingFormOutput = z.output<typeof fieldsSchema> & { price: PriceOutput };
export type BookingForm = UseFormReturn<BookingFormInput, unknown, BookingFormOutput>;

/** These fields' rules read each other, so a change of one validates all of them again. */
export const DEPENDENT_FIELDS: (keyof BookingFieldsInput)[] = [
  "hallId",
  "date",
  "session",
  "guestCount",
  "optionExpiryDate",
];

export function buildBookingFormSchema(
  priceSchema: PriceSchema,
  draftContext: DraftContext,
): z.ZodType<BookingFormOutput, BookingFormInput> {
  return fieldsSchema.extend({ price: priceSchema }).superRefine(
    (draft, context) => {
      for (const error of listDraftErrors(draft, draftContext)) {
        context.addIssue({
          code: "custom",
          path: [error.field],
          message: describeFieldError(error),
        });
      }
      const conflict = findSlotConflict(draft, draftContext);
      if (conflict) {
        const code = conflict.status === "closed" ? "slot_closed" : "slot_conflict";
        const message = describeFailure({ status: 409, code });
        context.addIssue({ code: "custom", path: ["session"], message });
      }
    },
    // By default zod would hide these errors until every field has passed its own schema.
    { when: () => true },
  );
}
