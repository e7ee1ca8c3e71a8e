import type { Contents } from "./contents";
import type { Heading } from "./headings";

export interface Section extends Heading {
  /** From 1 to 6. */
  level: number;
}

interface Style {
  /** How many numbered headings stand above one of these, where they are numbered. */
  depth: number | undefined;
  isWeak: boolean;
  /** Numbered and ruled with `=`, as chapters most often are. */
  isGrand: boolean;
  /** The styles that follow this one with no text between, as a section opens its chapter. */
  opens: Set<Style>;
  /** Where its headings are. */
  lines: number[];
}

const MOST_STYLES = 40;

/** Settles which lines are headings, and how they nest. */
export function outlineOf(lines: string[], candidates: Heading[], tables: Contents[]): Section[] {
  const all = confirmed(lines, candidates, tables);
  // The heading of the contents says nothing of how the rest nest.
  const starts = new Set(tables.slice(0, 1).map(({ first }) => first));
  const overContents = all.find(
    ({ to, key }) =>
      /content|index/.test(key) && [0, 1, 2, 3, 4, 5].some((gap) => starts.has(to + gap)),
  );
  const headings = all.filter((heading) => heading !== overContents);
  const depths = depthsOf(headings);
  const shallowest = new Map<string, number>();
  for (const [{ look }, depth] of depths) {
    shallowest.set(look, Math.min(depth, shallowest.get(look) ?? depth));
  }

  const styles = new Map<string, Style>();
  let before: [Heading, Style] | undefined;
  const styled = headings.map((heading): [Heading, Style] => {
    const { look, evidence } = heading;
    const depth = depths.get(heading) ?? shallowest.get(look);
    const kind = look === "marked" ? numberKind(heading.number) : "";
    const name = styles.size < MOST_STYLES ? `${look} ${depth} ${kind}` : "";
    const style = styles.get(name) ?? {
      depth,
      isWeak: evidence === "possible",
      isGrand: depth === 0 && look.includes("="),
      opens: new Set(),
      lines: [],
    };
    style.lines.push(heading.line);
    styles.set(name, style);
    if (before && isNextTo(lines, before[0], heading)) before[1].opens.add(style);
    return (before = [heading, style]);
  });

  // The style that comes first is the higher, unless something says otherwise.
  const ranked: Style[] = [];
  for (const style of styles.values()) {
    const lower = ranked.findIndex((other) => outranks(style, other));
    ranked.splice(lower < 0 ? ranked.length : lower, 0, style);
  }
  const open: number[] = [];
  const sections = styled.map(([heading, style]) => {
    const rank = ranked.indexOf(style);
    while ((open.at(-1) ?? -1) >= rank) open.pop();
    return { ...heading, level: Math.min(6, open.push(rank)) };
  });
  if (!overContents) return sections;
  const place = all.indexOf(overContents);
  return sections.toSpliced(place, 0, { ...overContents, level: sections[place]?.level ?? 1 });
}

function outranks(style: Style, other: Style): boolean {
  if (style.isWeak !== other.isWeak) return other.isWeak;
  if (style.depth !== undefined && other.depth !== undefined && style.depth !== other.depth) {
    return style.depth < other.depth;
  }
  if (style.opens.has(other) !== other.opens.has(style))
    return style.opens.has(other) && style.lines.length > 1;
  if (style.isGrand && other.depth === undefined) return true;
  // Numbered chapters that hold most of the others, of which a few came before them.
  const [first = 0, last = 0] = [style.lines[0], style.lines.at(-1)];
  const held = other.lines.filter((line) => line > first && line < last).length;
  return (
    style.depth !== undefined &&
    other.depth === undefined &&
    held > Math.max(style.lines.length, other.lines.length / 2)
  );
}

function confirmed(lines: string[], candidates: Heading[], tables: Contents[]): Heading[] {
  const listed = new Set(tables.flatMap(({ targets }) => [...targets.values()]));
  const inTable = new Set<number>();
  for (const { first, last } of tables) for (let at = first; at <= last; at++) inTable.add(at);
  const headings = candidates.filter(
    (heading) =>
      !inTable.has(heading.line) && (heading.evidence !== "listed" || listed.has(heading)),
  );
  const listItems = inLists(lines, headings, candidates);
  let free = 0;
  return headings.flatMap((heading): Heading[] => {
    if (heading.line < free) return [];
    const isListed = listed.has(heading);
    if (!isListed && heading.evidence !== "sure" && listItems.has(heading)) return [];
    const from = Math.max(free, heading.from);
    free = heading.to;
    return [{ ...heading, from, evidence: isListed ? "sure" : heading.evidence }];
  });
}

/** Lines that look like headings, but follow each other or count on from a list's items. */
function inLists(lines: string[], headings: Heading[], candidates: Heading[]): Set<Heading> {
  const items = new Set<Heading>();
  const shapeOf = ({ look, number }: Heading): string =>
    look + number.replace(/(\.0+)+$/, "").replace(/\w+/g, "1");
  headings.forEach((heading, index) => {
    const next = headings[index + 1];
    if (next && shapeOf(next) === shapeOf(heading) && isNextTo(lines, heading, next)) {
      items.add(heading).add(next);
    }
  });
  // One short step among long ones is no heading: most of its kind must be.
  const counted = candidates.filter(
    ({ look, number, code }) => look === "marked" && !code && /^\w+$/.test(number),
  );
  const kept = new Set(headings);
  let run: Heading[] = [];
  const endRun = (): void => {
    const good = run.filter((heading) => kept.has(heading) && !items.has(heading));
    if (good.length < 2 || good.length < run.length * 0.6) for (const item of run) items.add(item);
    run = [];
  };
  for (const kind of ["arabic", "roman", "letter"]) {
    for (const heading of counted.filter(({ number }) => numberKind(number) === kind)) {
      if (/^[1Ia]$/i.test(heading.number)) endRun();
      run.push(heading);
    }
    endRun();
  }
  return items;
}

function isNextTo(lines: string[], heading: Heading, next: Heading): boolean {
  return next.from - heading.to < 5 && !lines.slice(heading.to, next.from).some(Boolean);
}

function numberKind(number: string): string {
  if (/^[IVX]+$/.test(number)) return "roman";
  return /^[a-z]$/i.test(number) ? "letter" : (/^[a-z]+/.exec(number)?.[0] ?? "arabic");
}

/** `2.1` is under `2` or `2.0` only where the file has that heading. */
function depthsOf(headings: Heading[]): Map<Heading, number> {
  const stepsOf = ({ number }: Heading): string[] =>
    number
      .replace(/(\.0+)+$/, "")
      .split(".")
      .map((step) => step.replace(/^0+(?=\d)/, ""));
  const numbered = headings.filter(({ number }) => /^\d/.test(number));
  const known = new Set(numbered.map((heading) => stepsOf(heading).join(".")));
  return new Map(
    numbered.map((heading) => {
      const steps = stepsOf(heading);
      return [heading, steps.filter((_, end) => known.has(steps.slice(0, end).join("."))).length];
    }),
  );
}
