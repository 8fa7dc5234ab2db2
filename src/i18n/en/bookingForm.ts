export const bookingForm = {};
