import type { Category } from "@ggr/domain/content/map";
import { MARKER_ICONS, type MarkerIcon } from "@ggr/domain/content/markerIcons";
import { hashText } from "@ggr/domain/hash";
import { looseName } from "../names";

/** Light enough to carry a dark glyph, and far apart in hue or lightness. */
const COLOURS = `#ff8a65 #4fc3f7 #aed581 #ffd54f #ce93d8 #4db6ac #f48fb1 #9fa8da #ffb74d #80deea
  #dce775 #ef9a9a #b39ddb #81c784 #bcaaa4 #64b5f6 #fff59d #ea80fc #a7ffeb #ff80ab #b0bec5 #ffccbc
  #69f0ae #82b1ff #e6c229 #f8bbd0 #26c6da #c5e1a5 #ff6e6e #d1c4e9 #d7a86e #b2ff59`.split(/\s+/);

/** "Red orbs" must not be drawn blue. */
const NAMED_COLOURS: Record<string, string> = {
  red: "#ff6e6e",
  orange: "#ffb74d",
  yellow: "#fff59d",
  gold: "#e6c229",
  green: "#81c784",
  blue: "#64b5f6",
  purple: "#ce93d8",
  pink: "#f48fb1",
  silver: "#b0bec5",
};

/** What each glyph is a picture of, besides its own name. */
const PICTURED: Partial<Record<MarkerIcon, string>> = {
  "treasure-chest": "chest treasure loot",
  "diamond-stone": "gem gemstone jewel jewelry jewellery crystal diamond",
  skull: "boss enemy enemies monster",
  sword: "weapon",
  store: "shop merchant vendor trader",
  account: "npc people character",
  castle: "city cities fort fortress",
  home: "town village settlement house inn",
  "sail-boat": "ship boat ferry ferries",
  leaf: "herb plant",
  pickaxe: "ore mine",
  paw: "animal creature",
  "book-open-variant": "book",
  "script-text": "quest note lore scroll letter",
  flask: "potion",
  tent: "camp campsite",
  fire: "campfire bonfire",
};
const ICON_BY_NOUN = new Map(
  MARKER_ICONS.flatMap((icon) =>
    [icon, ...(PICTURED[icon]?.split(" ") ?? [])].map((noun) => [noun, icon] as const),
  ),
);

type Look = Pick<Category, "icon" | "initials" | "color">;
export type GivenLook = Partial<Look> & Pick<Category, "name" | "iconUrl">;

/** Fills in what the editor left out, so that categories can be told apart. */
export function lookChooser(all: readonly GivenLook[]): (given: GivenLook) => Look {
  const colours = new Set(all.map((given) => given.color ?? namedColour(given.name)));
  const taken = new Set<string | undefined>();
  return ({ name, ...given }) => {
    const icon = given.icon ?? pictureOf(name);
    const color = given.color ?? namedColour(name) ?? firstFree(coloursFor(name), colours);
    if (icon) return { icon, color };
    return { icon: "map-marker", initials: firstFree(initialsOf(name), taken) || undefined, color };
  };
}

/** What the name is about: "keys" in "Fire keys", and "cards" in "Tarot cards - Swords". */
export function headNoun(name: string): string {
  const [phrase = ""] = looseName(name).split(/ (?:of|in|at|for|[-–—]) |[:(,]/);
  return phrase.match(/\p{L}+/gu)?.at(-1) ?? "";
}

function pictureOf(name: string): MarkerIcon | undefined {
  const noun = headNoun(name);
  return [noun, noun.replace(/s$/, ""), noun.replace(/(?<=s|sh)es$/, "")]
    .map((form) => ICON_BY_NOUN.get(form))
    .find(Boolean);
}

function namedColour(name: string): string | undefined {
  const [first = ""] = looseName(name).split(" ");
  return Object.hasOwn(NAMED_COLOURS, first) ? NAMED_COLOURS[first] : undefined;
}

/** Starts from the name's hash, so that a new category seldom changes the look of the others. */
function coloursFor(name: string): string[] {
  const start = hashText(looseName(name)) % COLOURS.length;
  return [...COLOURS.slice(start), ...COLOURS.slice(0, start)];
}

/** Best first: "Ho" for Horseshoes, "TC" for Tarot Cups and "K12" for Kind 12. Empty for no word. */
function initialsOf(name: string): string[] {
  const words = name.match(/\p{L}[\p{L}\p{M}'’]*|\p{N}+/gu) ?? [];
  const [first = [], ...others] = words.map((word) => word.match(/[\p{L}\p{N}]\p{M}*/gu) ?? []);
  const [lead, ...rest] = first;
  if (!lead) return [];
  const last = others.at(-1) ?? [];
  const capitals = others.map(([letter = ""]) => letter.toUpperCase()).reverse();
  const number = /^\d{1,3}$/.test(last.join("")) ? [last.join("")] : [];
  return [...number, ...capitals, ...last.slice(1), ...rest, ""].map(
    (second) => [...lead.toUpperCase()][0] + second,
  );
}

function firstFree(options: string[], used: Set<string | undefined>): string {
  const option = options.find((each) => !used.has(each)) ?? options[0] ?? "";
  used.add(option);
  return option;
}
