import { posix } from "node:path";
import type { Build } from "../../build";
import { isHtml, readText, textOf } from "../../folder/text";
import { LIMITS, sizeInWords } from "../../limits";
import { keyOf } from "../../parsedFiles";
import { Fault, type Place } from "../../problems";
import { LOST_TEXT } from "../../warningKinds";
import { TEXT_FILE } from "../vocabulary";
import { STYLE_LINK, withLinkedStyles } from "./linkedStyles";

/** A page's text, with the files that it includes written out. */
export interface Source {
  file: string;
  text: string;
  included: string[];
  /** Where a line of `text` was written. */
  placeOf(line: number | undefined): Place;
}

type Line = Required<Place> & { text: string };

/** mdBook's `{{#include file:part}}`, MkDocs' `--8<-- "file:part"` and Docsify's `':include'`. */
const INCLUDE =
  /(?<!\\)\{\{\s*#(?:include|rustdoc_include|playground)\s+([^\s{}]+)[^{}]{0,99}\}\}|(?<=^\s{0,40})-+8<-+ +"([^"]+)"|\[[^[\]]{0,200}\]\(([^\s()]+\.md) ["']:include["']\)/g;
/** It names the browser's tab, which the reader does not have. */
const TAB_TITLE = /(?<!\\)\{\{\s*#title\s[^{}]*\}\}/g;
const PART_MARK = /ANCHOR(_END)?:\s*([\w-]+)|-8<-+ \[(?:start|(end)):([\w-]+)\]/;

export function readSource(build: Build, file: string, root: string): Source {
  const { folder, parsed } = build;
  let text: string | undefined;
  const written = (): string => (text ??= textOf(folder.bytes(file, LIMITS.pageBytes), file));
  const key = keyOf("source", file, folder.hashOf(file, LIMITS.pageBytes));
  const isMarkdown = !TEXT_FILE.test(file);
  const mayInclude =
    parsed.get<boolean>(key) ??
    parsed.set(
      key,
      isHtml(file)
        ? written().search(STYLE_LINK) >= 0
        : isMarkdown && /\{\{\s*#|8<-|:include/.test(written()),
    );
  folder.budget.spend("text", folder.sizeOf(file), { file });
  if (!mayInclude) {
    return {
      file,
      // Read only if it has to be parsed.
      get text() {
        return written();
      },
      included: [],
      placeOf: (line) => ({ file, line }),
    };
  }
  if (isHtml(file)) {
    const styled = withLinkedStyles(build, file, root, written());
    return { file, ...styled, placeOf: (line) => ({ file, line }) };
  }
  const includer = new Includer(build, root, file);
  const lines = includer.expand(linesOf(file, written()), [file]);
  return {
    file,
    text: lines.map((line) => line.text).join("\n"),
    included: includer.included,
    placeOf: (at = 0) => ({ file: lines[at - 1]?.file ?? file, line: lines[at - 1]?.line }),
  };
}

function linesOf(file: string, text: string): Line[] {
  return text.split("\n").map((line, index) => ({ file, line: index + 1, text: line }));
}

class Includer {
  readonly included: string[] = [];
  private size = 0;

  constructor(
    private readonly build: Build,
    private readonly root: string,
    private readonly page: string,
  ) {}

  /** `chain` is the files that are being included, from the page down. */
  expand(lines: Line[], chain: string[]): Line[] {
    return lines.flatMap((line) => {
      const text = line.text.replace(TAB_TITLE, "");
      const indent = text.slice(0, text.length - text.trimStart().length);
      const output = [{ ...line, text: "" }];
      const write = (more: string): void => void ((output.at(-1) ?? line).text += more);
      let done = 0;
      for (const { 0: whole, index, ...groups } of text.matchAll(INCLUDE)) {
        write(text.slice(done, index));
        done = index + whole.length;
        const [first, ...rest] = this.read(groups[1] ?? groups[2] ?? groups[3] ?? "", line, chain);
        if (first) Object.assign(output.at(-1) ?? {}, { file: first.file, line: first.line });
        write(first?.text ?? "");
        for (const each of rest) output.push({ ...each, text: indent + each.text });
        this.spend(indent.length * rest.length, line);
      }
      write(text.slice(done));
      return output;
    });
  }

  private read(reference: string, place: Place, chain: string[]): Line[] {
    const { folder, problems } = this.build;
    const [path = "", ...part] = reference.split(":");
    const bases = [posix.dirname(place.file), this.root, "."];
    const file = folder.resolve(path, bases);
    const lose = (cause: string): Line[] => {
      problems.warn(place, `Nothing is included here. ${cause}`, LOST_TEXT);
      return [];
    };
    if (!file) return lose(folder.whyMissing(path, bases));
    if (chain.includes(file)) return lose(`${file} would include itself.`);
    if (this.included.push(file) > LIMITS.includes || chain.length > LIMITS.nesting) {
      throw new Fault(
        place,
        `A page may include files ${LIMITS.includes} times, and ${LIMITS.nesting} deep.`,
      );
    }
    const text = readText(folder, file, LIMITS.pageBytes).trimEnd();
    const lines = partOf(linesOf(file, text), part);
    if (lines.length === 0) return lose(`${file} has no part "${part.join(":")}".`);
    this.spend(
      lines.reduce((size, line) => size + line.text.length + 1, 0),
      place,
    );
    return this.expand(lines, [...chain, file]);
  }

  private spend(size: number, place: Place): void {
    if ((this.size += size) <= LIMITS.pageBytes) return;
    throw new Fault(place, `${this.page} may include ${sizeInWords(LIMITS.pageBytes)}.`);
  }
}

/** `2:10` is those lines, `2` that one line, and a name the lines between its marks. */
function partOf(lines: Line[], [first = "", last = first]: string[]): Line[] {
  let chosen = lines;
  if (/^\d*$/.test(first))
    chosen = lines.slice(Math.max(0, Number(first) - 1), Number(last) || undefined);
  else {
    const marks = lines.map(({ text }) => PART_MARK.exec(text)?.slice(1).includes(first));
    const start = marks.indexOf(true);
    const end = marks.indexOf(true, start + 1);
    chosen = start < 0 ? [] : lines.slice(start, end < 0 ? undefined : end);
  }
  return chosen.filter(({ text }) => !PART_MARK.test(text));
}
