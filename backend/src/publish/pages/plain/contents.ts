import { append } from "../../directory";
import type { Heading } from "./headings";
import type { Label } from "./labels";

/** A file's own table of contents. */
export interface Contents {
  /** Its first and last lines. */
  first: number;
  last: number;
  /** The heading that each of its lines names, where one was found. */
  targets: Map<number, Heading>;
}

const FEWEST_ENTRIES = 3;
/** Lines between two entries that name no heading, such as descriptions. */
const LONGEST_GAP = 4;

/** A table of contents is a run of lines that headings further down repeat. */
export function findContents(
  lines: string[],
  labels: (Label | undefined)[],
  headings: Heading[],
): Contents[] {
  const byName = new Map<string, Heading[]>();
  // A sentence that mentions a code is not the heading that has it.
  const owned = new Set(headings.map(({ code, evidence }) => evidence === "sure" && code));
  for (const heading of headings) {
    if (heading.code && heading.evidence !== "sure" && owned.has(heading.code)) continue;
    for (const name of namesOf(heading)) append(byName, name, heading);
  }
  const byLine = new Map(headings.map((heading) => [heading.line, heading]));
  const namedAfter = (label: Label | undefined, line: number): Heading | undefined => {
    const names = label && label.end === label.columnsEnd ? namesOf(label) : [];
    return names.map((name) => firstAfter(byName.get(name) ?? [], line)).find(Boolean);
  };

  const tables: Contents[] = [];
  const taken = new Set<Heading | undefined>();
  let entries: number[] = [];
  let awaited = new Set<Heading | undefined>();
  let gap = 0;
  const endRun = (): void => {
    const [first = 0] = entries;
    const last = entries.at(-1) ?? 0;
    const targets = new Map<number, Heading>();
    let reached = last;
    for (const line of entries) {
      // Titles such as "Items" repeat, so each is looked for after the one before it.
      const target = namedAfter(labels[line], reached) ?? namedAfter(labels[line], last);
      if (!target) continue;
      targets.set(line, target);
      reached = target.line;
    }
    if (isTable([...targets.values()])) {
      tables.push({ first, last, targets });
      for (const target of targets.values()) taken.add(target);
    }
    entries = [];
    awaited = new Set();
  };

  lines.forEach((text, line) => {
    if (!text) return;
    const own = byLine.get(line);
    const isBody = own && (taken.has(own) || (awaited.has(own) && !isCrowded(own, lines)));
    const target = own?.evidence !== "sure" && !isBody && namedAfter(labels[line], line);
    if (target) {
      entries.push(line);
      awaited.add(target);
      gap = 0;
    } else if (entries.length > 0 && (isBody || ++gap > LONGEST_GAP)) endRun();
  });
  endRun();
  return tables;
}

/** From the surest to the loosest. */
function namesOf({ code, number, key }: Label): string[] {
  return [code, number && `${number} ${key}`, key, number && `${number} ${key.slice(0, 6)}`].filter(
    (name): name is string => !!name,
  );
}

function isCrowded({ evidence, to }: Heading, lines: string[]): boolean {
  return evidence === "listed" && !!lines[to];
}

/** Stat blocks repeat their labels too, but those point at the next block and not down the file. */
function isTable(targets: Heading[]): boolean {
  const solid = targets.filter(
    ({ evidence, code, number, look }) =>
      evidence !== "listed" || code || (number && look === "art") || /\.\d/.test(number),
  );
  const fewest = targets.every(({ code }) => code) ? 2 : FEWEST_ENTRIES;
  return new Set(solid).size >= Math.max(fewest, targets.length / 2);
}

function firstAfter(headings: Heading[], line: number): Heading | undefined {
  let [low, high] = [0, headings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((headings[middle]?.line ?? 0) > line) high = middle;
    else low = middle + 1;
  }
  return headings[low];
}
