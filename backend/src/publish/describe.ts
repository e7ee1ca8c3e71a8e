import { join } from "node:path";
import type { Change, Guide } from "@ggr/domain/content/guide";
import { countInWords } from "./limits";
import { placeInWords } from "./problems";
import type { PublishReport, Totals } from "./report";

const OUTCOMES: Record<PublishReport["outcome"], [done: string, checked: string]> = {
  new: ["published", "ready to publish"],
  updated: ["updated", "would be updated"],
  refreshed: ["published; no content changed", "no content would change"],
  unchanged: ["unchanged", "unchanged"],
  refused: ["not published; nothing changed", "cannot be published"],
};

/** In the form that editors and terminals link to the line. */
export function describeProblems(location: string, { problems }: PublishReport): string[] {
  return problems.map(({ file, line, severity, message }) =>
    printable(`${placeInWords({ file: join(location, file), line })}: ${severity}: ${message}`),
  );
}

export function describeResult(location: string, report: PublishReport, dryRun: boolean): string[] {
  const { guide, outcome, totals, changes, problems } = report;
  const errors = problems.filter(({ severity }) => severity === "error").length;
  const counts = [
    ...(guide ? contentCounts(guide, totals) : []),
    counted(errors, "error"),
    counted(problems.length - errors, "warning"),
  ].filter(Boolean);
  const name = guide ? `${guide.title} (${guide.id})` : location;
  return [
    `${name}: ${OUTCOMES[outcome][dryRun ? 1 : 0]}`,
    `  ${counts.join(", ") || "no content"}`,
    ...changes.map((change) => `  - ${describeChange(change)}`),
  ].map(printable);
}

function contentCounts(guide: Guide, totals: Totals): string[] {
  const categories = counted(totals.categories, "category", "categories");
  return [
    counted(guide.pageCount, "page"),
    counted(guide.mapCount, "map"),
    totals.markers > 0 ? `${counted(totals.markers, "marker")} in ${categories}` : "",
    counted(totals.zones, "zone"),
    counted(totals.lines, "line"),
    counted(totals.routes, "route"),
    counted(guide.checklistCount, "checklist"),
    counted(guide.itemCount, "item"),
    counted(guide.creatureCount, "creature"),
    counted(guide.achievementCount, "achievement"),
    counted(totals.updates, "update"),
  ];
}

function describeChange({ subject, action, title, count }: Change): string {
  const many = `${counted(count, subject)} ${action}`;
  if (subject === "marker" || subject === "route") return `${many} on ${title}`;
  return title ? `${subject} ${action}: ${title}` : many;
}

function counted(count: number, one: string, many = `${one}s`): string {
  return count > 0 ? `${countInWords(count)} ${count === 1 ? one : many}` : "";
}

/** An editor's text must not be able to steer the terminal. */
function printable(line: string): string {
  return line.replace(/\p{Cc}/gu, " ");
}
