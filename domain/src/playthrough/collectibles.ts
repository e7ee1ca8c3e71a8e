import { foldLetters } from "../text/fold";

// Games invent names for what is collected, but not for where one goes, so those are the ones listed.
const PLACES = `town city village hamlet settlement capital camp outpost fort castle keep house home inn
  tavern place location landmark area region zone room building cave dungeon ruin farm
  island river lake mountain forest harbour harbor port dock`;
const SERVICES = `bank shop store merchant vendor trader market smith blacksmith anvil forge furnace altar
  apothecary stable office doctor healer trainer workbench station service npc people character
  checkpoint point heater`;
const WAYS = `door gate stair staircase ladder lift elevator entrance exit passage bridge road path route
  shortcut portal waypoint warp boat ship canoe ferry cart minecart balloon glider updraft`;
const RENEWED = `spawn spot node vein ore deposit resource material plant herb tree nest enemy monster
  creature animal kin sighting hazard trap`;

function withPlurals(word: string): string[] {
  return [word, `${word}s`, `${word}es`, word.replace(/y$/, "ies")];
}

const NOT_COLLECTED = new Set(
  [PLACES, SERVICES, WAYS, RENEWED].join(" ").split(/\s+/).flatMap(withPlurals),
);
const TRAVEL = /\b(teleport|transport|travel)/;

interface Described {
  name: string;
  isCollectible?: boolean;
  isLandmark?: boolean;
}

/** The editor's word, or else true unless the name is of a place, service, way or resource. */
export function isCollectible(category: Described): boolean {
  if (category.isCollectible !== undefined) return category.isCollectible;
  const name = foldLetters(category.name).replace(/(\(| of ).*/, "");
  // The last word says what they are: "Bank notes" are notes.
  const nouns = name.split(/ and |[&,/]/).map((part) => part.match(/[a-z]+/g)?.at(-1) ?? "");
  return (
    !category.isLandmark && !TRAVEL.test(name) && !nouns.some((noun) => NOT_COLLECTED.has(noun))
  );
}
