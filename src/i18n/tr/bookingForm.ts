import type { bookingForm as english } from "../en/bookingForm";

export const bookingForm: typeof english = {};
