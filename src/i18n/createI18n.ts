// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "@/src/domain/language";

import { en } from "./en";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en, fr },
    defaultNS: "common",
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return instance;
};
