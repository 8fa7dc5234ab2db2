import type { waitlist as english } from "../en/waitlist";

export const waitlist: typeof english = {};
