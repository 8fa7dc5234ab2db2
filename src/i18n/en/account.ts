export const account = {
  title: "Account",
  nameHint: "Your team sees this name, also in a booking’s history.",
  nameSaved: "Name saved",
  security: "Security and privacy",
  password: {
    change: "Change password",
    set: "Set a password",
    unsetHint: "You sign in with e-mailed codes",
    save: "Save password",
  },
  reauthentication: {
    title: "Confirm it’s you",
    currentPassword: "Current password",
    needsCode: "We’ll send a code to {{email}}.",
    useCode: "E-mail me a code instead",
    usePassword: "Use my password",
    refused: {
      password: "That isn’t your current password.",
      code: "That code is wrong or has expired.",
    },
  },
  devices: {
    title: "Signed-in devices",
    advice:
      "Lost a phone? Sign it out here. A device that isn’t used for 90 days is signed out by itself.",
    unknown: "Unknown device",
    current: "This phone",
    activeNow: "In use now",
    lastUsed: "Last used {{time}}",
    signOut: "Sign out",
    confirmTitle: "Sign out {{name}}?",
    confirmMessage:
      "It loses access at once. Its copy of your records is erased the next time Telli is opened on it with a connection.",
    confirm: "Sign out device",
    done: "Device signed out",
  },
  deletion: {
    title: "Delete account",
    owner: {
      heading: "Your business is deleted too",
      message:
        "{{business}} is deleted with all its halls, bookings, clients, payments and packages. Your staff are signed out and your offer links stop working. This can’t be undone.",
      submit: "Delete account and business",
      confirmMessage: "Your account and {{business}}, with all its records, can’t be brought back.",
    },
    staff: {
      heading: "This can’t be undone",
      message:
        "You leave {{business}}, and your name, e-mail address and password are deleted. The bookings you entered stay with the business; changes that this phone hasn’t sent are lost.",
      submit: "Delete my account",
      confirmMessage:
        "To join {{business}} again, you will need a new account and a new invite code.",
    },
    nonMember: {
      message: "Your name, e-mail address and password are deleted.",
      confirmMessage: "To use Telli again, you will need a new account.",
    },
    export: "Export my records first",
    confirmTitle: "Delete for good?",
    confirm: "Delete for good",
    done: "Your account has been deleted",
  },
  privacy: {
    title: "Your data",
    summary: "What is stored and who sees it",
    user: {
      title: "About you",
      text: "Your name, e-mail address, language and reminder settings, and for each phone you sign in on, its model, when it was last used and its address for notifications. Your password is kept only in a form that can’t be read back.",
    },
    business: {
      title: "About your business",
      text: "What you and your team enter or import: the business’s details and logo, halls, bookings, waitlists, clients’ names and phone numbers, notes, packages, offers, prices and payments. Each booking keeps a history of who changed what.",
    },
    access: {
      title: "Who sees it",
      text: "The owner sees all of the business’s records. Staff see the calendar, bookings, clients, packages and notes, but no prices, payments or offers. Other businesses see nothing.\n\nAnyone with an offer’s link sees its packages and your business’s name, logo and contact details, and prices only if you chose to show them.\n\nThe people who run Telli’s server can reach what is stored on it.",
    },
    device: {
      title: "On this phone",
      text: "A copy of the records you may see, so that Telli works without a connection. Signing out erases it. Telli doesn’t read your contacts or location, and opens only the files and pictures you pick.",
    },
    thirdParties: {
      title: "What leaves Telli",
      text: "Sign-in codes go out by e-mail. Notifications from the server pass through Apple or Google; they can name a client, hall and date, but never an amount. There are no adverts and no tracking.",
    },
    deletion: {
      title: "Exporting and deleting",
      text: "The owner can export the records as an Excel file, also after the trial, and can erase a client’s name, phone number and notes while the amounts stay.\n\nYou can delete your account at any time. An owner’s account takes the whole business with it.",
    },
  },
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
