import type { Tag } from "../content/playthrough";

/** The tag of every step that can be missed. */
export const MISSABLE = "missable";

/** What a player has switched on or off in one game, by tag id. */
export type TagChoices = Readonly<Record<string, boolean>>;

/** The ids of the tags that are off. */
export type OffTags = ReadonlySet<string>;

export function tagsOff(tags: readonly Tag[], choices: TagChoices = {}): OffTags {
  const isOff = ({ id, offAtFirst }: Tag): boolean =>
    Object.hasOwn(choices, id) ? !choices[id] : offAtFirst;
  return new Set(tags.filter(isOff).map(({ id }) => id));
}

/** Whether something with these tags is shown and counted. One tag that is off leaves it out. */
export function isOn(tags: readonly string[], off: OffTags): boolean {
  return !tags.some((tag) => off.has(tag));
}
