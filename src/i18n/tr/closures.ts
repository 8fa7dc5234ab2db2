import type { closures as english } from "../en/closures";

export const closures: typeof english = {};
