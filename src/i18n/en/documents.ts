export const documents = {
  contract: "Contract",
  receipt: "Receipt",
  sharePdf: { tr: "PDF in Turkish", en: "PDF in English" },
  unsentChanges: "This booking has changes that haven’t been sent. Connect and try again.",
  terms: {
    title: "Contract terms",
    hintTitle: "Printed on every contract",
    hint: "They follow the event and payment details, above the signatures. Telli adds no clauses of its own.",
    label: "Your terms",
    placeholder: "Type or paste your terms",
    save: "Save terms",
    saved: "Terms saved",
  },
};
