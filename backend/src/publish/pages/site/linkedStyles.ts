import { posix } from "node:path";
import { CssSyntaxError, parse } from "postcss";
import type { Build } from "../../build";
import { readText } from "../../folder/text";
import { LIMITS } from "../../limits";
import { keyOf } from "../../parsedFiles";
import { REDRAWN } from "../remarks";

export const STYLE_LINK = /<link\b[^<>]{0,500}?\bhref=["']?([^"'\s<>?#]+\.css)[^<>]{0,500}>/gi;
/** Of a site's whole look, only what changes the meaning of words or hides them. */
const MEANINGFUL =
  /line-through|vertical-align: ?su|display: ?none|color: ?transparent|background/i;

/** Writes the folder's own style sheets into a page, on the lines that link to them. */
export function withLinkedStyles(
  build: Build,
  file: string,
  root: string,
  html: string,
): { text: string; included: string[] } {
  const included: string[] = [];
  const text = html.replace(STYLE_LINK, (link, address: string) => {
    const sheet = build.folder.resolve(address, [posix.dirname(file), root, "."]);
    if (!sheet || included.includes(sheet)) return link;
    included.push(sheet);
    return `${link}<style>${meaningfulRules(build, sheet)}</style>`;
  });
  return { text, included };
}

function meaningfulRules({ folder, parsed, problems }: Build, file: string): string {
  const key = keyOf("styles", file, folder.hashOf(file, LIMITS.pageBytes));
  try {
    return (
      parsed.get<string>(key) ?? parsed.set(key, rulesIn(readText(folder, file, LIMITS.pageBytes)))
    );
  } catch (error) {
    if (!(error instanceof CssSyntaxError)) throw error;
    const cause = `These styles cannot be read (${error.reason}), so text that they strike out or hide is shown plainly.`;
    problems.warn({ file, line: error.line }, cause, REDRAWN);
    return "";
  }
}

function rulesIn(css: string): string {
  // Without `map: false` the library would open any file that a comment names.
  return parse(css, { map: false })
    .nodes.filter(({ type }) => type === "rule")
    .map((rule) => rule.toString().replace(/\s+/g, " "))
    .filter((rule) => MEANINGFUL.test(rule) && !rule.includes("<"))
    .join("");
}
