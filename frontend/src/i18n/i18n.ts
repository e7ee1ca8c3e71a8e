import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type preview from "./en/preview.json";
import type site from "./en/site.json";
import type { english } from "./english";
import { firstWords } from "./firstWords";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    // The preview's words and the server's come with their code.
    resources: typeof english & { preview: typeof preview; site: typeof site };
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: firstWords },
  defaultNS: "common",
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});

let numbers: Intl.NumberFormat | undefined;

// The built-in one makes a new Intl.NumberFormat for each value, which a list of counts feels.
i18next.services.formatter?.add("number", (value: number, language) =>
  Number.isInteger(value) && Math.abs(value) < 1000
    ? String(value)
    : (numbers ??= new Intl.NumberFormat(language)).format(value),
);
