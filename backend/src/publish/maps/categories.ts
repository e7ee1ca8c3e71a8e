import { posix } from "node:path";
import type { Category, Point } from "@ggr/domain/content/map";
import { MARKER_ICONS } from "@ggr/domain/content/markerIcons";
import { hashText } from "@ggr/domain/hash";
import { nameOf } from "@ggr/domain/ids";
import type { Build } from "../build";
import { Directory, uniqueIds } from "../directory";
import { naturalOrder } from "../folder/guideFolder";
import { namedTraits, ROW_RULES } from "../identity/namedRules";
import { LIMITS } from "../limits";
import { fieldKey, looseName, safeName, slug } from "../names";
import { Fault, type Place, quote } from "../problems";
import { IGNORED } from "../warningKinds";
import { type GivenLook, headNoun, lookChooser } from "./categoryLooks";
import type { MapSettings } from "./mapSettings";

/** Such places are landmarks unless the editor says otherwise, or there are too many to be. */
const LANDMARK = /^(town|village|settlement|landmark|capital)s?$|^cit(y|ies)$/;
const MOST_LANDMARKS = 200;
/** Pixels: the largest pin on the densest screen. */
const ICON_WIDTH = 128;

type Listed = MapSettings["value"]["categories"][number];
type Draft = Omit<Listed, "icon"> & GivenLook;

/**
 * The listed categories, then those that only markers name, by name. The result does not depend on
 * the order of `used`, which holds the markers' positions by category. Counts start at 0.
 */
export async function buildCategories(
  build: Build,
  mapId: string,
  { value, at }: MapSettings,
  used: Map<string, Point[]>,
): Promise<{ categories: Category[]; directory: Directory<Category> }> {
  const known = new Set(
    value.categories.flatMap(({ id, name }) => [id ?? name, name].map(looseName)),
  );
  const unlisted = [...used.keys()]
    .sort(naturalOrder)
    .filter((name) => known.size < known.add(looseName(name)).size);
  if (value.categories.length + unlisted.length > LIMITS.categoriesPerMap) {
    throw new Fault(at(), `A map may have ${LIMITS.categoriesPerMap} categories.`);
  }

  const checkId = uniqueIds();
  const drafts: Draft[] = [];
  for (const [index, { icon, ...category }] of value.categories.entries()) {
    checkId(category.id ?? category.name, at("categories", index));
    drafts.push({ ...category, ...(await iconOf(build, icon, at("categories", index, "icon"))) });
  }
  drafts.push(...unlisted.map((name) => ({ name, extra: false })));

  const chooseLook = lookChooser(drafts);
  const groups = new Map<string, string>();
  const directory = new Directory<Category>("category");
  // Players' markers and filters hang on a category's id, so it outlives a change of name.
  const claimants = drafts.map((draft) => {
    const positions = used.get(draft.name) ?? used.get(draft.id ?? "") ?? [];
    return {
      draft,
      count: positions.length,
      editorId: draft.id,
      traits: namedTraits("category", draft.name, "", footprint(positions)),
      wanted: () => (draft.id ? safeName(draft.id) : slug(draft.name)),
    };
  });
  const assigned = build.ledger.assign(mapId, "categories", claimants, ROW_RULES);
  const categories = assigned.map(([fullId, { draft, count }]) => {
    const { id, name, group, extra, hidden, fromZoom, iconUrl } = draft;
    // Two spellings of a group's name are one group.
    if (group && !groups.has(looseName(group))) groups.set(looseName(group), group);
    const category: Category = {
      id: nameOf(fullId),
      name,
      ...chooseLook(draft),
      iconUrl,
      group: group && groups.get(looseName(group)),
      isExtra: extra,
      isCollectible: draft.collectible,
      isLandmark: draft.landmark ?? (LANDMARK.test(headNoun(name)) && count <= MOST_LANDMARKS),
      hiddenAtFirst: hidden,
      fromZoom,
      markerCount: 0,
    };
    directory.add(category, id, name);
    return category;
  });
  return { categories, directory };
}

/** The same for the same positions in any order; empty for none. */
export function footprint(points: Point[]): string {
  const sum = points.reduce((total, [x, y]) => total + hashText(`${x} ${y}`), 0);
  return points.length > 0 ? `${points.length} ${sum}` : "";
}

/** An `icon` is one of ours by name, or a picture beside `map.yaml`. */
async function iconOf(
  { pictures, problems }: Build,
  reference: string | undefined,
  place: Place,
): Promise<Pick<GivenLook, "icon" | "iconUrl">> {
  if (!reference) return {};
  const icon = MARKER_ICONS.find((name) => fieldKey(name) === fieldKey(reference));
  if (icon) return { icon };
  if (posix.extname(reference)) {
    const bases = [posix.dirname(place.file), "."];
    return { iconUrl: (await pictures.find(reference, bases, place, ICON_WIDTH))?.url };
  }
  problems.warn(
    place,
    `There is no icon ${quote(reference)}. Name one of ours, or a picture.`,
    IGNORED,
  );
  return {};
}
