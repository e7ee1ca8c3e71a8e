import type { Goals } from "@ggr/domain/content/goals";
import type { PlayedPage, Playthrough } from "@ggr/domain/content/playthrough";

/** What only a publish can know. The rest of a playthrough is read from the other tables. */
export interface StoredPlaythrough
  extends Pick<Playthrough, "tags" | "missables">, Pick<Goals, "sharedTicks" | "formerTicks"> {
  /** Its game's. */
  id: string;
  /** Those with steps, and the points of no return. */
  pages: Omit<PlayedPage, "markerIds">[];
}
