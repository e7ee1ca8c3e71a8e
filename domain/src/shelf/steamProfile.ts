/** A SteamID64, which is too large for a number, or a custom name that Steam must look up. */
export type SteamProfile = { steamId: string } | { name: string };

const FIRST_ID = 76561197960265728n;
const ACCOUNTS = 2n ** 32n;
const LONGEST_TEXT = 500;
const ADDRESS = /^(?:(?:https?:\/\/)?(?:www\.)?steamcommunity\.com)?\/?(id|profiles)\/([^/?#]+)/i;
const NAME = /^[\w-]{2,32}$/;
/** Spaces and direction marks that come along with copied text, and the brackets of chat apps. */
const WRAPPING = /^[\s\u200b-\u200f<"']+|[\s\u200b-\u200f>"']+$/g;

function accountOf(text: string): bigint | null {
  if (/^\d{17}$/.test(text)) return BigInt(text) - FIRST_ID;
  // A friend code is the account's own number.
  if (/^\d{1,10}$/.test(text)) return BigInt(text);
  const [, low, half] = /^STEAM_[0-5]:([01]):(\d+)$/i.exec(text) ?? [];
  if (low && half) return 2n * BigInt(half) + BigInt(low);
  const [, whole] = /^(?:\[|%5B)?U(?::|%3A)1(?::|%3A)(\d+)(?:\]|%5D)?$/i.exec(text) ?? [];
  return whole ? BigInt(whole) : null;
}

/** Reads any form in which people paste a Steam profile. Null when it is none of them. */
export function parseSteamProfile(pasted: string): SteamProfile | null {
  if (pasted.length > LONGEST_TEXT) return null;
  const text = pasted.normalize("NFKC").replace(WRAPPING, "");
  const [, section = "", value = text] = ADDRESS.exec(text) ?? [];
  const account = section.toLowerCase() === "id" ? null : accountOf(value);
  if (account !== null) {
    return account > 0n && account < ACCOUNTS ? { steamId: String(FIRST_ID + account) } : null;
  }
  return section.toLowerCase() !== "profiles" && NAME.test(value) ? { name: value } : null;
}
