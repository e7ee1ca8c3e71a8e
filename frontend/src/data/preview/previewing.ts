import type { Floor, Point } from "@ggr/domain/content/map";
import { observable } from "@legendapp/state";

// All of `game-guide-reader preview` that players load. The rest comes when a server is one.

/** True once the server has said that it is an editor's preview. */
export const previewing$ = observable(false);

/** Where a map was last tapped, under a preview. */
export const tappedSpot$ = observable<{
  floor: Pick<Floor, "name" | "bounds">;
  point: Point;
} | null>(null);

export function noteMapTap({ name, bounds }: Floor, point: Point): void {
  if (previewing$.peek()) tappedSpot$.set({ floor: { name, bounds }, point });
}
