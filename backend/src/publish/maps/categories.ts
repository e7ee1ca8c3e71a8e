import type { Category, Point } from "@ggr/domain/content/map";
import { MARKER_ICONS, type MarkerIcon } from "@ggr/domain/content/markerIcons";
import { hashText } from "@ggr/domain/hash";
import { nameOf } from "@ggr/domain/ids";
import type { Build } from "../build";
import { Directory, uniqueIds } from "../directory";
import { naturalOrder } from "../folder/guideFolder";
import { namedTraits, ROW_RULES } from "../identity/namedRules";
import { LIMITS } from "../limits";
import { fieldKey, looseName, safeName, slug } from "../names";
import { Fault, quote } from "../problems";
import type { MapSettings } from "./mapSettings";

/** Light enough to carry a dark glyph, and far apart in hue or lightness. */
const COLOURS = `#ff8a65 #4fc3f7 #aed581 #ffd54f #ce93d8 #4db6ac #f48fb1 #9fa8da #ffb74d #80deea
  #dce775 #ef9a9a #b39ddb #81c784 #bcaaa4 #64b5f6 #fff59d #ea80fc #a7ffeb #ff80ab #b0bec5 #ffccbc
  #69f0ae #82b1ff #e6c229 #f8bbd0 #26c6da #c5e1a5 #ff6e6e #d1c4e9 #d7a86e #b2ff59`.split(/\s+/);

/** Words in a category's name that suggest its glyph, besides the glyph's own name. */
const SUGGESTIONS: [RegExp, MarkerIcon][] = [
  [/\b(chest|treasure|loot|coin|bank)/, "treasure-chest"],
  [/\b(gem|jewel|crystal|ring|necklace)/, "diamond-stone"],
  [/\b(boss|enem|monster|fossil|bone)/, "skull"],
  [/\b(weapon|arrow)/, "sword"],
  [/\b(shop|merchant|vendor|trader)/, "store"],
  [/\b(npc|people|character)/, "account"],
  [/\b(city|cities|fort)/, "castle"],
  [/\b(town|village|house|inn\b)/, "home"],
  [/\b(ship|boat|canoe|ferry)/, "sail-boat"],
  [/\b(herb|plant|tree)/, "leaf"],
  [/\b(ore\b|mine|mining)/, "pickaxe"],
  [/\b(animal|creature)/, "paw"],
  [/\b(quest|note|lore|card)/, "script-text"],
  [/\b(potion|bottle|apothecar)/, "flask"],
  [/\b(teleport|portal|travel)/, "lightning-bolt"],
  [/\bcamp/, "tent"],
];

/**
 * The listed categories, then those that only markers name, by name. The result does not depend on
 * the order of `used`, which holds the markers' positions by category. Counts start at 0.
 */
export function buildCategories(
  { ledger, problems }: Build,
  mapId: string,
  { value, at }: MapSettings,
  used: Map<string, Point[]>,
): { categories: Category[]; directory: Directory<Category> } {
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
  const listed = value.categories.map((category, index) => {
    checkId(category.id ?? category.name, at("categories", index));
    const icon = MARKER_ICONS.find((name) => fieldKey(name) === fieldKey(category.icon ?? ""));
    if (category.icon && !icon) {
      const message = `There is no icon ${quote(category.icon)}, so another is chosen.`;
      problems.warn(at("categories", index, "icon"), message);
    }
    return { ...category, icon };
  });
  const drafts: typeof listed = [
    ...listed,
    ...unlisted.map((name) => ({ name, extra: false, icon: undefined })),
  ];
  const icons = new Set(drafts.map(({ icon }) => icon));
  for (const draft of drafts) {
    draft.icon ??= suggestedIcons(draft.name).find((icon) => !icons.has(icon));
    icons.add(draft.icon);
  }

  const colours = new Set(drafts.map(({ color }) => color));
  const directory = new Directory<Category>("category");
  // Players' markers and filters hang on a category's id, so it outlives a change of name.
  const claimants = drafts.map((draft) => {
    const positions = used.get(draft.name) ?? used.get(draft.id ?? "") ?? [];
    return {
      draft,
      editorId: draft.id,
      traits: namedTraits("category", draft.name, "", footprint(positions)),
      wanted: () => (draft.id ? safeName(draft.id) : slug(draft.name)),
    };
  });
  const assigned = ledger.assign(mapId, "categories", claimants, ROW_RULES);
  const categories = assigned.map(([fullId, { draft }]) => {
    const { id, name, icon, color, extra } = draft;
    const category = {
      id: nameOf(fullId),
      name,
      icon: icon ?? pickUnused(MARKER_ICONS, icons, name),
      color: color ?? pickUnused(COLOURS, colours, name),
      isExtra: extra,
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

function suggestedIcons(name: string): MarkerIcon[] {
  const words = looseName(name);
  return [
    ...MARKER_ICONS.filter((icon) => new RegExp(`\\b${icon}s?\\b`).test(words)),
    ...SUGGESTIONS.filter(([pattern]) => pattern.test(words)).map(([, icon]) => icon),
  ];
}

/** Starts from the name's hash, so that a new category seldom changes the look of the others. */
function pickUnused<Option>(
  options: readonly Option[],
  used: Set<Option | undefined>,
  name: string,
): Option {
  const start = hashText(looseName(name)) % options.length;
  const rotated = [...options.slice(start), ...options.slice(0, start)];
  const option = rotated.find((each) => !used.has(each)) ?? (rotated[0] as Option);
  used.add(option);
  return option;
}
