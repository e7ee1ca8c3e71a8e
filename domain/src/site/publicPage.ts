import { followSpoilers, pageText, TAG_OR_TEXT } from "../reader/pageText";

/** Far more than is read before the app starts, and little enough to arrive at once. */
const OPENING_LENGTH = 60_000;

/** A long page's start, cut before a tag. Browsers close what that leaves open. */
export function openingOf(html: string): string {
  if (html.length <= OPENING_LENGTH) return html;
  const tag = html.lastIndexOf("<", OPENING_LENGTH);
  const inTag = html.lastIndexOf(">", OPENING_LENGTH - 1) < tag;
  return html.slice(0, inTag ? tag : OPENING_LENGTH).replace(/&\w*$/, "");
}

/**
 * A published page without the words, pictures and links that its spoilers hide. One within a line
 * leaves `gap`, or else a blank of about its width.
 */
export function withoutSpoilers(html: string, gap?: string): string {
  const open: boolean[] = [];
  let inLine = false;
  return html.replace(TAG_OR_TEXT, (token, closing: string, tag?: string, attributes = "") => {
    const wasHidden = !!open.at(-1);
    if (!tag) {
      if (!wasHidden) return token;
      return inLine && gap === undefined ? "\u2002".repeat(token.length) : "";
    }
    followSpoilers(open, tag, !!closing, attributes);
    if (wasHidden && open.at(-1)) return "";
    inLine = tag === "span" && !!open.at(-1);
    return inLine ? token + (gap ?? "") : token;
  });
}

/** The text of each block. */
export function wordsOf(html: string): string[] {
  return pageText(html).text.split("\n");
}
