import type { bookings as english } from "../en/bookings";

export const bookings: typeof english = {
  expired: "Süresi doldu",
  timeLeft: {
    minutes: "{{count}} dk kaldı",
    hours: "{{count}} sa kaldı",
    days: "{{count}} gün kaldı",
  },
};
