import type { Tracked } from "@ggr/domain/content/achievement";
import type { Checklist } from "@ggr/domain/content/map";
import { Directory } from "../directory";
import type { BuiltMap } from "../maps/readMaps";

/** Finds what an achievement's `tracks` cell names: a checklist first, and else a category. */
export function trackedFinder(
  checklists: Directory<Checklist>,
  maps: BuiltMap[],
): Directory<Tracked>["find"] {
  const categories = new Directory<Tracked>("checklist or category");
  // Categories with one id are counted together, on however many maps.
  const all = maps.flatMap(({ map }) => map.categories);
  for (const [id, name] of new Map(all.map(({ id, name }) => [id, name] as const).reverse())) {
    categories.add({ kind: "category", id, name }, id, name);
  }
  return (written) => {
    const [, kind = "", reference = ""] = /^(?:(checklist|category):)?(.*)$/is.exec(written) ?? [];
    const name = reference.trim();
    const isList = kind ? kind.toLowerCase() === "checklist" : checklists.has(name);
    if (!isList) return categories.find(name);
    const found = checklists.find(name);
    if ("cause" in found) return found;
    return { value: { kind: "checklist", id: found.value.id, name: found.value.name } };
  };
}
