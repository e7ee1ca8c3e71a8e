import type { Category } from "../content/map";
import { isCollectible } from "../playthrough/collectibles";
import { fold } from "../text/fold";
import { matches } from "../text/search";

/** For the categories that the editor put in no group. */
export type DefaultGroup = "collectibles" | "places" | "extras";

export interface CategoryGroup {
  name: string;
  categories: Category[];
}

/** More rows than this hide the groups below them. */
const MOST_UNFOLDED = 16;
const DEFAULT_GROUPS: DefaultGroup[] = ["collectibles", "places", "extras"];

function defaultGroup(category: Category): DefaultGroup {
  if (category.isExtra) return "extras";
  return isCollectible(category) ? "collectibles" : "places";
}

/** The editor's groups in the editor's order, then ours. One of ours joins theirs of its name. */
export function groupsOf(
  categories: readonly Category[],
  nameOf: (group: DefaultGroup) => string,
): CategoryGroup[] {
  const names = [...categories.flatMap(({ group }) => group ?? []), ...DEFAULT_GROUPS.map(nameOf)];
  const groups = new Map(names.map((name): [string, Category[]] => [name, []]));
  for (const category of categories) {
    groups.get(category.group ?? nameOf(defaultGroup(category)))!.push(category);
  }
  return [...groups].flatMap(([name, held]) => (held.length > 0 ? { name, categories: held } : []));
}

/** The names of the leading groups, for as long as their rows are few. */
export function unfoldedAtFirst(groups: readonly CategoryGroup[]): string[] {
  let rows = 0;
  return groups
    .filter(({ categories }) => (rows += categories.length) <= MOST_UNFOLDED)
    .map(({ name }) => name);
}

/** A category matches by its own name and its group's. */
export function matchingGroups(
  groups: readonly CategoryGroup[],
  terms: readonly string[],
): CategoryGroup[] {
  return groups.flatMap(({ name, categories }) => {
    const found = categories.filter((each) => matches(fold(`${each.name} ${name}`), terms));
    return found.length > 0 ? { name, categories: found } : [];
  });
}
