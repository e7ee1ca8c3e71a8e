import { escapeAngleWords, INERT, markAngleWords, pairedTags } from "../html/angleWords";
import { applyMarks, COMMENTS, SPOILERS } from "../marks";
import type { Warn } from "../remarks";
import { type Element, parseHtml } from "../tree";
import { applyConventions } from "./conventions";
import { markdown } from "./parser";

const CLOSES = String.raw`(?=(?:(?!\n\n|[>~]!)[^])*?(?:!<(?![a-z/])|!~))`;
/** Reddit's `>!spoiler!<` opens no picture and no quotation, and `~ 50 gold` no definition. */
const FALSE_OPENING = new RegExp(
  String.raw`(?<=[>~]!)(?=\[)${CLOSES}|(?=>!|~ )(?<=^[ >]{0,40}(?:(?:[-*+]|\d{1,9}[.)]) [ >]{0,4}){0,4})(?=~ |>!${CLOSES})`,
  "gm",
);

export function parseMarkdown(source: string, file: string, warn: Warn): Element {
  const marked = markAngleWords(source, "markdown");
  const text = />!|~[! ]/.test(marked) ? marked.replace(FALSE_OPENING, INERT) : marked;
  const root = parseHtml(
    spanParagraphs(escapeAngleWords(markdown.render(text, { warn }))),
    file,
    warn,
  );
  applyMarks(root, COMMENTS);
  applyMarks(root, SPOILERS);
  applyConventions(root);
  return root;
}

/** A spoiler's tag that opens in one paragraph and closes in another would end with the first. */
function spanParagraphs(html: string): string {
  if (!/spoiler|<details/i.test(html)) return html;
  const tags = pairedTags(html);
  const marks = tags.flatMap((tag) => {
    const { name, start, end, partner, isClosing, isMisnested } = tag;
    const hides = name === "details" || /spoiler/i.test(html.slice(start, end));
    return hides && partner && !isClosing && isMisnested ? [tag, partner] : [];
  });
  let done = 0;
  const parts = marks
    .sort((a, b) => a.start - b.start)
    .map(({ start, end, isClosing }) => {
      const before = html.slice(done, start);
      done = end;
      return before + (isClosing ? "[/spoiler]" : "[spoiler]");
    });
  return parts.join("") + html.slice(done);
}
