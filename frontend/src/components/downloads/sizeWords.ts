import { MEGABYTE } from "@ggr/domain/downloads/parts";
import i18next from "i18next";

/** "48 KB", "2.4 MB", "312 MB". */
export function sizeWords(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return i18next.t("downloads:kilobytes", { size: kilobytes });
  const megabytes = bytes / MEGABYTE;
  const size = Number(megabytes.toFixed(megabytes < 100 ? 1 : 0));
  return i18next.t("downloads:megabytes", { size });
}
