import i18next from "i18next";
import { Linking } from "react-native";
import { showNotice } from "../../data/notices";

/** Opens an address in the system's browser, player or store; on the web, in a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showNotice({ message: i18next.t("linkFailed") }));
}
