export const sync = {
  badge: { pending: "Pending", failed: "Not sent" },
};
