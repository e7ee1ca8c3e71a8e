import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { english } from "./english";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: english },
  defaultNS: "common",
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
