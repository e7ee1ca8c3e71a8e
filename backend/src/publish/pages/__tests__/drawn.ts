import { pageText } from "@ggr/domain/reader/pageText";
import { parseDocument } from "../document";
import { safeHtml, toHtml } from "../render";

export const RUNS = Number(process.env.FUZZ_RUNS ?? 300);

/** One file as players and its editor meet it, before its links are resolved. */
export function drawn(source: string, file = "a.md") {
  const { blocks, remarks } = parseDocument(file, source);
  const { text, spoilers } = pageText(safeHtml(blocks));
  const inView = spoilers.reduceRight(
    (rest, [from, to]) => rest.slice(0, from) + rest.slice(to),
    text,
  );
  return {
    blocks,
    html: toHtml(blocks),
    text,
    inView,
    warnedLines: remarks.map(({ line }) => line),
    warnings: remarks.map(({ line, message }) => `${line} ${message}`),
  };
}

/** Gives each `WORD` in the text a word of its own, and lists them with their lines. */
export function withWords(template: string) {
  const words: { word: string; line: number }[] = [];
  const lines = template.split("\n").map((text, index) =>
    text.replaceAll("WORD", () => {
      words.push({ word: `word${words.length}x`, line: index + 1 });
      return words.at(-1)!.word;
    }),
  );
  return { source: lines.join("\n"), words };
}

const indented = (text: string, first: string, rest: string) =>
  first + text.replaceAll("\n", `\n${rest}`);

/** What Markdown blocks can stand inside. */
export const SURROUNDINGS = [
  (text) => text,
  (text) => indented(text, "> ", "> "),
  (text) => indented(text, "- ", "  "),
  (text) => indented(text, "1. ", "   "),
  (text) => `::: tip\n${text}\n:::`,
  (text) => `!!! note\n\n${indented(text, "    ", "    ")}`,
  (text) => `=== "PC"\n\n${indented(text, "    ", "    ")}`,
  (text) => `> [!WARNING]\n>\n${indented(text, "> ", "> ")}`,
  (text) => `<div>\n\n${text}\n\n</div>`,
] as ((text: string) => string)[];
