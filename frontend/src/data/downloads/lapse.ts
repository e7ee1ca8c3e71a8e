import type { Entitlement } from "@ggr/domain/api/billing";
import { graceEnd } from "@ggr/domain/downloads/lapse";
import { format } from "date-fns/format";
import i18next from "i18next";
import { showNotice } from "../notices";
import { type Download, downloads } from "./records";

/** The server's latest word on the account that is signed in. */
export interface Heard {
  userId: string;
  held: Entitlement[];
  at: number;
}

export function lapseWords(keepUntil: number): string {
  return i18next.t("downloads:lapsed", { date: format(keepUntil, i18next.t("downloads:date")) });
}

/**
 * Starts, ends or calls off the days of grace. Once they are over a copy cannot be read, but its
 * files wait for the server's next word, since the member may have renewed on another device.
 */
export async function reviewLapse(heard: Heard | null): Promise<void> {
  const now = Date.now();
  const before = downloads.get();
  const after = before.map((download): Download => {
    const keepUntil =
      download.userId === heard?.userId
        ? graceEnd(heard.held, download.keepUntil, now)
        : download.keepUntil;
    const expired = keepUntil !== null && now >= keepUntil;
    const same = keepUntil === download.keepUntil && expired === download.expired;
    return same ? download : { ...download, keepUntil, expired };
  });

  const changed = after.filter((download, index) => download !== before[index]);
  const { keepUntil, expired } = changed.find(({ userId }) => userId === heard?.userId) ?? {};
  if (keepUntil) {
    showNotice({ message: expired ? i18next.t("downloads:removed") : lapseWords(keepUntil) });
  }
  if (changed.length > 0) await downloads.set(after);

  const isOver = ({ expired, userId, keepUntil }: Download): boolean =>
    expired && userId === heard?.userId && heard.at >= (keepUntil ?? 0);
  if (after.some(isOver)) await (await import("./folders")).dropDownloads(isOver);
}
