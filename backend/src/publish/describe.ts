import type { Change, Guide } from "@ggr/domain/content/guide";
import { printable } from "./describeProblems";
import { countInWords } from "./limits";
import { countOf } from "./problems";
import type { PublishReport, Totals } from "./report";

const OUTCOMES: Record<PublishReport["outcome"], [done: string, checked: string]> = {
  new: ["published", "ready to publish"],
  updated: ["updated", "would be updated"],
  refreshed: ["published; no content changed", "no content would change"],
  unchanged: ["unchanged", "unchanged"],
  refused: ["not published; nothing changed", "cannot be published"],
};

export function describeResult(location: string, report: PublishReport, dryRun: boolean): string[] {
  const { guide, outcome, totals, changes, problems } = report;
  const errors = countOf(problems.filter(({ severity }) => severity === "error"));
  const counts = [
    ...(guide ? contentCounts(guide, totals) : []),
    counted(errors, "error"),
    counted(countOf(problems) - errors, "warning"),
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
    counted(guide.stepCount ?? 0, "step"),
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
