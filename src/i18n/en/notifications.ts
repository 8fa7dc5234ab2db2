export const notifications = {
  title: "Notifications",
  bell: "Notifications, {{unreadCount}} unread",
  unread: "New",
  emptyTitle: "No notifications yet",
  emptyMessage: "Expiring options and freed sessions on the waitlist will appear here.",
  openSettings: "Set reminder times",
  kind: {
    option_expiring: "An option is about to expire",
    option_expired: "An option has expired",
    offer_chosen: "Your client chose a package",
    waitlist_slot_freed: "A session on the waitlist is free",
  },
  optionExpiry: "Held until {{expiry}}",
  missingRecord: "This record has since been removed.",
  channelName: "Reminders",
  reminderCount_one: "{{count}} reminder",
  reminderCount_other: "{{count}} reminders",
  kindCount: {
    option_one: "{{count}} option",
    option_other: "{{count}} options",
    payment_one: "{{count}} payment",
    payment_other: "{{count}} payments",
    event_one: "{{count}} event",
    event_other: "{{count}} events",
  },
  deadline: {
    option: "Option expires {{when}} at {{time}}",
    payment: "Payment due {{when}}",
    event: "{{eventType}} {{when}}",
  },
  otherEvent: "Event",
  when: { today: "today", tomorrow: "tomorrow", later: "in {{dayCount}} days" },
  showMore: "Show more",
  permission: {
    question: "Get reminders on this phone?",
    reason: {
      owner:
        "Telli tells you before an event, a payment day or the end of an option, even when the app is closed.",
      staff:
        "Telli tells you before an event or the end of an option, even when the app is closed.",
    },
    turnOn: "Turn on notifications",
    notNow: "Not now",
    offMessage: "Until then, reminders appear only on the Calendar.",
    deniedTitle: "Notifications are blocked",
    deniedMessage:
      "Reminders appear only on the Calendar. Open your phone’s settings to allow them.",
  },
};
