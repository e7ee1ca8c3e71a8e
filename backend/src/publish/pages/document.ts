import GithubSlugger from "github-slugger";
import { isHtml } from "../folder/text";
import { oneLine } from "../names";
import { escapeAngleWords, markAngleWords } from "./html/angleWords";
import { applyStyles } from "./html/styles";
import { hideFootnotes } from "./markdown/definitions";
import { warnOfForeignSyntax } from "./markdown/foreignSyntax";
import { parseMarkdown } from "./markdown/parseMarkdown";
import { applyMarks, FORUM_SPOILERS } from "./marks";
import { parsePlainText } from "./plain/parsePlainText";
import type { Remark, Warn } from "./remarks";
import { tidy } from "./tidy";
import { type Element, element, elementsIn, headingLevel, parseHtml, textIn } from "./tree";
import { TEXT_FILE } from "./vocabulary";

/** One Markdown, HTML or text file, parsed and tidied. */
export interface Document {
  blocks: Element[];
  /** From an HTML page's `<title>`, or a text file's banner. */
  headTitle: string;
  remarks: Remark[];
}

/**
 * A pure function of its arguments. `body` has blank lines in place of its front matter. Every
 * heading gets an id.
 */
export function parseDocument(
  file: string,
  body: string,
  language: { lang?: string; dir?: string } = {},
): Document {
  const remarks: Remark[] = [];
  const warn: Warn = (line, message, kind) => void remarks.push({ line, message, kind });
  const { blocks, headTitle } = TEXT_FILE.test(file)
    ? readPlainText(body)
    : readMarkup(file, body, language, warn);
  nameHeadings(blocks);
  return { blocks, headTitle, remarks: remarks.sort((a, b) => (a.line ?? 0) - (b.line ?? 0)) };
}

function readPlainText(body: string): Omit<Document, "remarks"> {
  const { blocks, banner } = parsePlainText(body);
  applyMarks(element("div", blocks), FORUM_SPOILERS);
  return { blocks, headTitle: banner };
}

function readMarkup(
  file: string,
  body: string,
  { lang = "", dir = "" }: { lang?: string; dir?: string },
  warn: Warn,
): Omit<Document, "remarks"> {
  const root = isHtml(file)
    ? parseHtml(escapeAngleWords(markAngleWords(body, "html")), file, warn)
    : parseMarkdown(body, file, warn);
  root.attributes = { lang, dir };
  const title = isHtml(file) && elementsIn([root]).find(({ tag }) => tag === "title");
  warnOfForeignSyntax(root, !isHtml(file), warn);
  applyStyles(root, warn);
  if (!isHtml(file)) hideFootnotes(root);
  return { blocks: tidy(root, warn), headTitle: title ? oneLine(textIn([title])) : "" };
}

/** A heading answers to its own anchors, to those inside it, and to its slug as on GitHub. */
function nameHeadings(blocks: Element[]): void {
  const elements = elementsIn(blocks);
  const slugger = new GithubSlugger();
  const written = new Set(elements.flatMap(({ anchors }) => anchors));
  for (const heading of elements.filter(headingLevel)) {
    const inner = elementsIn(heading.children).flatMap(({ anchors }) => anchors.splice(0));
    heading.anchors = heading.anchors.concat(inner);
    const id = slugger.slug(oneLine(textIn(heading.children))) || slugger.slug("section");
    if (!written.has(id)) heading.anchors.push(id);
    heading.attributes.id = heading.anchors.includes(id) ? id : (heading.anchors[0] ?? `${id}-0`);
  }
}
