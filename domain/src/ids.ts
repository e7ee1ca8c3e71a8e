/**
 * Ids are permanent and unique across the catalogue, because progress hangs on them.
 * Each one starts with its owner's id: `game~page`, `game~map`, `game~map~marker`.
 */
const SEPARATOR = "~";

/** `name` must not contain the separator. */
export function childId(ownerId: string, name: string): string {
  return ownerId + SEPARATOR + name;
}

/** A marker's map, or the game of anything else. Empty for a game. */
export function ownerOf(id: string): string {
  return id.slice(0, Math.max(0, id.lastIndexOf(SEPARATOR)));
}

/** The part of an id that follows its owner's. */
export function nameOf(id: string): string {
  return id.slice(id.lastIndexOf(SEPARATOR) + 1);
}

export function gameOf(id: string): string {
  const end = id.indexOf(SEPARATOR);
  return end < 0 ? id : id.slice(0, end);
}
