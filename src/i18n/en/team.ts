export const team = {
  emptyTitle: "No staff yet",
  emptyMessage: "Invite the people who answer the phone. They see the calendar, never the money.",
  openInvites: "Open invites",
  noInvites: "No invite is waiting to be used.",
  needsConnection: "Invites and changes to the team need a connection.",
  memberTitle: "Team member",
  permissions: "Permissions",
  permissionsSaved: "Permissions saved",
  viewOnly: "View only",
  moneyNote: "Staff never see prices or payments.",
  permission: {
    canCreateBooking: {
      title: "Add bookings",
      hint: "Book, hold options and add clients",
      badge: "Add",
    },
    canEditBooking: {
      title: "Edit bookings",
      hint: "Change, move, confirm and extend",
      badge: "Edit",
    },
    canCancelBooking: {
      title: "Cancel bookings",
      hint: "Free a booked or held session",
      badge: "Cancel",
    },
    canManagePackages: {
      title: "Manage packages",
      hint: "Write and edit package cards",
      badge: "Packages",
    },
  },
  invite: {
    action: "Invite staff",
    subtitle: "Choose what they can do. You can change it later.",
    create: "Create invite code",
    readyTitle: "Invite code ready",
    instructions:
      "The code works for one person. They open Telli, tap “I have an invite code” and create their own account.",
    expiry: "Valid until {{expiry}}",
    copy: "Copy",
    copied: "Code copied",
    share: "Share",
    message:
      "Join the {{business}} team on Telli. Open the app, tap “I have an invite code” and create your account by {{expiry}}.\n\nInvite code: {{code}}",
  },
  revoke: {
    action: "Revoke",
    title: "Revoke this invite?",
    message: "Nobody will be able to join with {{code}}.",
    confirm: "Revoke invite",
    done: "The code no longer works",
  },
  remove: {
    action: "Remove from team",
    title: "Remove from the team?",
    message:
      "{{name}} loses access at once, and changes their phone hasn’t sent won’t arrive. The bookings they entered stay.",
    confirm: "Remove",
    done: "Removed from the team",
  },
};
