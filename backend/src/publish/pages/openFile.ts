import type { z } from "zod";
import type { Build } from "../build";
import { readFrontMatter, type Settings } from "../folder/yaml";
import type { Place } from "../problems";
import { type Document, parseDocument } from "./document";
import type { Source } from "./site/includes";
import { type Element, lineBreaksIn } from "./tree";
import { TEXT_FILE } from "./vocabulary";

/** A document, and the file that it came from. */
export interface OpenFile extends Pick<Document, "blocks" | "headTitle"> {
  file: string;
  /** Where one of its elements was written, which may be in a file that it includes. */
  locate(node: Pick<Element, "line">): Place;
}

/** Reads a page's or an update's front matter and text, and gives the warnings about them. */
export function openFile<Schema extends z.ZodType<{ lang?: string; dir?: string }>>(
  { problems }: Build,
  { file, text, placeOf }: Source,
  schema: Schema,
): { front: Settings<z.output<Schema>>; document: OpenFile } {
  // In a text file, lines between two rules are a banner.
  const front = readFrontMatter(TEXT_FILE.test(file) ? "" : text, file, schema, problems);
  const skipped = TEXT_FILE.test(file) ? 0 : text.length - front.body.length;
  const body = "\n".repeat(lineBreaksIn(text, 0, skipped)) + text.slice(skipped);
  const { blocks, headTitle, remarks } = parseDocument(file, body, front.value);
  for (const { line, message, kind } of remarks) problems.warn(placeOf(line), message, kind);
  return { front, document: { file, blocks, headTitle, locate: ({ line }) => placeOf(line) } };
}
