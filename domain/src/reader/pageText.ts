import { decode } from "html-entities";
import type { TextRange } from "../text/search";
import { ParagraphReader } from "./paragraphs";
import { breakAt } from "./textBreaks";

/** Publishing escapes every `<` and `>` that is not part of a tag, so no parser is needed. */
export const TAG_OR_TEXT = /<(\/?)([a-z0-9]+)([^<>]*)>|[^<]+/g;
const VOID = new Set(["br", "hr", "img"]);

export interface PageText {
  /** One line for each block. */
  text: string;
  /** What is hidden until it is tapped, in order. */
  spoilers: TextRange[];
  /** A step's words end where a list inside it begins. */
  steps: { id: string; tickId: string; range: TextRange }[];
}

/** Takes a tag into `open`, whose last entry then says whether what follows it is hidden. */
export function followSpoilers(
  open: boolean[],
  tag: string,
  closing: boolean,
  attributes: string,
): void {
  if (tag !== "span" && tag !== "details" && tag !== "summary") return;
  if (closing) open.pop();
  else if (tag === "summary") open.push(open.at(-2) ?? false);
  else open.push(!!open.at(-1) || tag === "details" || attributes.includes('class="spoiler"'));
}

/** What a player reads on a published page. */
export function pageText(html: string): PageText {
  const parts: string[] = [];
  const spoilers: TextRange[] = [];
  /** For each open `span`, `details` and `summary`: whether what is directly in it is hidden. */
  const open: boolean[] = [];
  const steps: PageText["steps"] = [];
  let stepRange: TextRange | undefined;
  let length = 0;
  let gap = "";

  for (const [token, closing, tag, attributes = ""] of html.matchAll(TAG_OR_TEXT)) {
    if (tag) {
      if (gap !== "\n") gap = breakAt(tag) ?? gap;
      if (tag === "li") {
        const id = / data-step="([^"]*)"/.exec(attributes)?.[1];
        const tickId = / data-tick="([^"]*)"/.exec(attributes)?.[1];
        stepRange = id ? [length, length] : undefined;
        if (id && stepRange) steps.push({ id, tickId: tickId ?? id, range: stepRange });
      }
      followSpoilers(open, tag, !!closing, attributes);
      continue;
    }
    const spaced = decode(token).replace(/\s{2,}|[^\S ]/g, " ");
    const words = spaced.trim();
    if (spaced.startsWith(" ")) gap ||= " ";
    if (words === "") continue;
    const lead = length > 0 ? gap : "";
    const end = length + lead.length + words.length;
    if (open.at(-1)) {
      const last = spoilers.at(-1);
      if (last?.[1] === length) last[1] = end;
      else spoilers.push([length + lead.length, end]);
    }
    parts.push(lead, words);
    length = end;
    if (stepRange) stepRange[1] = end;
    gap = spaced.endsWith(" ") ? " " : "";
  }
  return { text: parts.join(""), spoilers, steps };
}

/** The text of each paragraph of a published page. */
export function paragraphsOf(html: string): string[] {
  const reader = new ParagraphReader<null>();
  for (const [token, closing, tag, attributes = ""] of html.matchAll(TAG_OR_TEXT)) {
    if (!tag) reader.text(decode(token));
    else if (closing) reader.close();
    else if (!VOID.has(tag)) reader.open(tag, null);
    else if (tag === "img") reader.picture(/ src="([^"]*)"/.exec(attributes)?.[1] ?? "");
  }
  return reader.paragraphs().map(({ text }) => text);
}
