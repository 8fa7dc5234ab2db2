import type { trial as english } from "../en/trial";

export const trial: typeof english = {};
