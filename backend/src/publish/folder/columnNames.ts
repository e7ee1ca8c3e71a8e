import { distance } from "fastest-levenshtein";
import { z } from "zod";
import { fieldKey, withoutExtension } from "../names";
import { type Place, type Problems, quote } from "../problems";
import { IGNORED } from "../warningKinds";

/** `column: heading` for every table, or those settings under the path of a file or folder. */
export const ColumnSettings = z
  .record(
    z.string(),
    z.union([z.string(), z.record(z.string(), z.string())], "must name a heading."),
    'must be "column: heading" settings.',
  )
  .default({});

interface Naming {
  /** In lower case; empty for every table. */
  path: string;
  column: string;
  heading: string;
  setting: string[];
  isUsed: boolean;
}

/** What other tools call our columns. */
const SYNONYMS: Record<string, string[]> = {
  name: ["title", "label", "identifier", "item", "creature", "achievement"],
  title: ["name", "label"],
  description: ["desc"],
  x: ["lng", "lon", "long", "longitude", "east", "easting", "left"],
  y: ["lat", "latitude", "north", "northing", "top", "z"],
};

/** The editor's own headings for our columns, from `guide.yaml`. */
export class ColumnNames {
  /** The narrowest first. */
  private readonly namings: Naming[];

  constructor(settings: z.output<typeof ColumnSettings> = {}) {
    this.namings = Object.entries(settings)
      .flatMap(([key, value]) =>
        typeof value === "string"
          ? [{ path: "", column: key, heading: value, setting: [key], isUsed: false }]
          : Object.entries(value).map(([column, heading]) => {
              const path = key.toLowerCase().replace(/^\.\/|\/$/g, "");
              return { path, column, heading, setting: [key, column], isUsed: false };
            }),
      )
      .sort((a, b) => b.path.length - a.path.length);
  }

  /**
   * Finds which of a file's headings, as `fieldKey` spells them, is a column: the one that the
   * editor names, else the first of the column's own `names` that is there.
   */
  finderFor(file: string): (names: string[], has: (key: string) => boolean) => string | undefined {
    const lower = file.toLowerCase();
    const namings = this.namings.filter(
      ({ path }) =>
        !path || [lower, withoutExtension(lower)].includes(path) || lower.startsWith(`${path}/`),
    );
    return (names, has) => {
      const keys = names.map(fieldKey);
      const naming = namings.find(
        ({ column, heading }) => keys.includes(fieldKey(column)) && has(fieldKey(heading)),
      );
      if (!naming) return keys.find(has);
      naming.isUsed = true;
      return fieldKey(naming.heading);
    };
  }

  /** Call once every table has been read. */
  warnOfUnused(problems: Problems, at: (...path: string[]) => Place): void {
    if (problems.failed) return;
    for (const { column, heading, setting, isUsed } of this.namings) {
      if (isUsed) continue;
      const message = `No table here has both a use for ${quote(column)} and a column ${quote(heading)}.`;
      problems.warn(at("columns", ...setting), message, IGNORED);
    }
  }
}

export function isMisspelling(heading: string, column: string): boolean {
  return distance(fieldKey(heading), fieldKey(column)) <= Math.floor((column.length - 1) / 4);
}

/** The heading that is likeliest to be a column under another name, such as `name_en` or `lng`. */
export function likelyHeading(column: string, headings: string[]): string | undefined {
  const wordsOf = (heading: string): string[] =>
    heading
      .replace(/(?<=[a-z])(?=[A-Z])/g, " ")
      .toLowerCase()
      .split(/[\s_.()-]+/);
  const byWord = [column, ...(SYNONYMS[column] ?? [])].flatMap((word, rank) => {
    const found = headings.filter((heading) =>
      rank > 2 ? fieldKey(heading) === word : wordsOf(heading).includes(word),
    );
    return found.find((heading) => wordsOf(heading).includes("en")) ?? found[0] ?? [];
  });
  return byWord[0] ?? headings.find((heading) => isMisspelling(heading, column));
}

/** The line of `guide.yaml` that gives columns these headings. */
export function namingInWords(namings: [column: string, heading: string][]): string {
  const pairs = namings.map(
    ([column, heading]) => `${column}: ${/^\w+$/.test(heading) ? heading : quote(heading)}`,
  );
  return `add to guide.yaml: columns: { ${pairs.join(", ")} }`;
}
