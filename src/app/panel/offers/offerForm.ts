import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { clientChoiceSchema } from "@/app/panel/clients/clientChoice";
import { MAX_OFFER_PACKAGE_COUNT } from "@/constants/limits";
import { buildErrorOption } from "@/lib/validation";

export const OFFER_LANGUAGES = ["tr", "en"] as const;

export const offerFormSchema = z.object({
  client: clientChoiceSchema,
  packageIds: z
    .array(z.string())
    .min(1, buildErrorOption("too_few", 1))
    .max(MAX_OFFER_PACKAGE_COUNT, buildErrorOption("too_many", MAX_OFFER_PACKAGE_COUNT)),
  showPrices: z.boolean(),
  language: z.enum(OFFER_LANGUAGES),
});

export type OfferFormValues = z.infer<typeof offerFormSchema>;
export type OfferForm = UseFormReturn<OfferFormValues>;
