export const bookings = {
  expired: "Expired",
  timeLeft: {
    minutes: "{{count}} min left",
    hours: "{{count}} h left",
    days: "{{count}} days left",
  },
};
