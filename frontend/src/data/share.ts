import i18next from "i18next";
import { shareLink } from "../platform/share";
import { absoluteUrl } from "./api/client";
import { showNotice } from "./notices";

/** Shares one of the addresses in `domain/site/addresses`. */
export function share(title: string, address: string): void {
  const url = absoluteUrl(address);
  shareLink(title, url).then(
    (how) => how === "copied" && showNotice({ message: i18next.t("linkCopied") }),
    () => showNotice({ message: i18next.t("shareFailed", { url }) }),
  );
}
