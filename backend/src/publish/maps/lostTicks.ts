import { nameOf } from "@ggr/domain/ids";
import type { Build } from "../build";
import type { Cells } from "../folder/row";
import type { MarkerTraits } from "../identity/markers/placing";
import { type Place, placeInWords, quote } from "../problems";
import { IGNORED, lost } from "../warningKinds";

const LOST_TICKS = lost("Markers whose ticks are lost");

/** The name of the earlier marker that a row says it is. The whole id is accepted too. */
export function continuedBy(cells: Cells<"continues">): string | undefined {
  return nameOf(cells.text("continues")) || undefined;
}

/** After the ids are given: names each marker that no row continues, and each row that names none. */
export function reportLostTicks(
  { ledger, problems }: Build,
  mapId: string,
  folder: Place,
  assigned: [id: string, row: { continues?: string; cells: Place }][],
): void {
  const earlier = ledger.earlierNames(mapId, "markers");
  const firsts = new Map<string, Place>();
  for (const [id, { continues, cells }] of assigned) {
    if (!continues) continue;
    const first = firsts.get(continues);
    firsts.set(continues, first ?? cells);
    if (first) {
      problems.error(cells, `${quote(continues)} is already continued at ${placeInWords(first)}.`);
    } else if (!earlier.has(nameOf(id))) {
      problems.warn(cells, `This map has had no marker ${quote(continues)} to continue.`, IGNORED);
    }
  }
  for (const [id, { title, typed }] of ledger.lost<MarkerTraits>(mapId, "markers")) {
    problems.warn(
      folder,
      `${quote(title)} at (${typed.replace(",", ", ")}) matches no row. ` +
        `If one is that marker, put ${id} in its "continues" column.`,
      LOST_TICKS,
    );
  }
}
