import type { EventType } from "@/lib/api/types";

export const EVENT_TYPES: readonly EventType[] = [
  "wedding",
  "engagement",
  "henna",
  "circumcision",
  "other",
];
