import type { MarkerIcon } from "@ggr/domain/content/markerIcons";
import {
  mdiAccount,
  mdiAlert,
  mdiAnchor,
  mdiAnvil,
  mdiBell,
  mdiBookOpenVariant,
  mdiCastle,
  mdiCheckBold,
  mdiClockOutline,
  mdiCog,
  mdiCrown,
  mdiDiamondStone,
  mdiDoor,
  mdiEgg,
  mdiEye,
  mdiFeather,
  mdiFire,
  mdiFish,
  mdiFlag,
  mdiFlask,
  mdiFlower,
  mdiHeart,
  mdiHome,
  mdiKey,
  mdiLeaf,
  mdiLightningBolt,
  mdiMapMarker,
  mdiMushroom,
  mdiNoteText,
  mdiPaw,
  mdiPickaxe,
  mdiPlusThick,
  mdiPuzzle,
  mdiSailBoat,
  mdiScriptText,
  mdiShield,
  mdiSkull,
  mdiStairs,
  mdiStar,
  mdiStore,
  mdiSword,
  mdiTent,
  mdiTreasureChest,
  mdiWater,
} from "@mdi/js";

/** Each glyph is an SVG path in a square of this side. The build inlines only those named here. */
export const GLYPH_SIDE = 24;

export const CATEGORY_GLYPHS: Record<MarkerIcon, string> = {
  "map-marker": mdiMapMarker,
  "diamond-stone": mdiDiamondStone,
  "treasure-chest": mdiTreasureChest,
  key: mdiKey,
  fire: mdiFire,
  star: mdiStar,
  skull: mdiSkull,
  sword: mdiSword,
  shield: mdiShield,
  flag: mdiFlag,
  leaf: mdiLeaf,
  flower: mdiFlower,
  mushroom: mdiMushroom,
  pickaxe: mdiPickaxe,
  fish: mdiFish,
  paw: mdiPaw,
  feather: mdiFeather,
  egg: mdiEgg,
  "book-open-variant": mdiBookOpenVariant,
  "script-text": mdiScriptText,
  bell: mdiBell,
  home: mdiHome,
  castle: mdiCastle,
  store: mdiStore,
  account: mdiAccount,
  door: mdiDoor,
  stairs: mdiStairs,
  anchor: mdiAnchor,
  "sail-boat": mdiSailBoat,
  tent: mdiTent,
  eye: mdiEye,
  flask: mdiFlask,
  heart: mdiHeart,
  "lightning-bolt": mdiLightningBolt,
  water: mdiWater,
  anvil: mdiAnvil,
  crown: mdiCrown,
  puzzle: mdiPuzzle,
  cog: mdiCog,
  alert: mdiAlert,
};

export const GLYPHS = {
  tick: mdiCheckBold,
  note: mdiNoteText,
  pending: mdiClockOutline,
  draft: mdiPlusThick,
};

/** The share of a pin's width that an editor's own picture takes. */
export const PICTURE_SHARE = 0.7;

/** The size of a pin's initials, as a share of its width. Wide scripts count double. */
export function initialsShare(initials: string): number {
  const width = initials.length + (initials.match(/[\u2e80-\ud7af]/g)?.length ?? 0);
  return width <= 2 ? 0.46 : width === 3 ? 0.38 : 0.32;
}
