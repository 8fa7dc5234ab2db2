export const account = {
  signOut: {
    action: "Sign out",
    title: "Sign out of this phone?",
    message: "Your records stay in your account. This phone’s copy and reminders are removed.",
    unsentWarning_one: "{{count, number}} change hasn’t been sent yet. Signing out deletes it.",
    unsentWarning_other:
      "{{count, number}} changes haven’t been sent yet. Signing out deletes them.",
    discard: "Delete and sign out",
  },
};
