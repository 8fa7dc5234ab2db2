/** Autofill is off in a client's fields, because it offers the user's own name and number. */

import type { TextInputProps } from "react-native";

export const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = {
  autoComplete: "off",
  inputMode: "tel",
  placeholder: "05xx xxx xx xx",
  returnKeyType: "done",
} satisfies TextInputProps;
