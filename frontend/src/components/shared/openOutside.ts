import i18next from "i18next";
import { showNotice } from "../../data/notices";
import { openAddress } from "../../platform/openAddress";

/** Opens an address in the system's browser, player or store; on the web, in a new tab. */
export function openOutside(url: string): void {
  openAddress(url).catch(() => showNotice({ message: i18next.t("linkFailed") }));
}
