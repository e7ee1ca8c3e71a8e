import i18next from "i18next";
import { english } from "./english";

for (const [namespace, words] of Object.entries(english)) {
  i18next.addResourceBundle("en", namespace, words);
}
