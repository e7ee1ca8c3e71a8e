import { gameOf } from "@ggr/domain/ids";
import { findPlace, type FoundPlace, type SoughtPlace } from "@ggr/domain/reader/findPlace";
import type { Db } from "../db/database";
import { giveWay } from "../giveWay";
import { lastWording } from "./history";
import { getPage, listPages } from "./service";

export async function placeToday(db: Db, guideId: string, place: SoughtPlace): Promise<FoundPlace> {
  return findPlace(
    {
      contents: await listPages(db, guideId),
      async html({ id }) {
        await giveWay();
        return (await getPage(db, id)).html;
      },
      lastWording: async (id) => (gameOf(id) === guideId ? lastWording(db, id) : []),
    },
    place,
  );
}
