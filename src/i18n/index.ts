// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";

import type { Language } from "@/lib/api/types";

import * as en from "./en";
import * as tr from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en }, tr: { translation: tr } },
  // Translations are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return i18n.language === "tr" ? "tr" : "en";
}
