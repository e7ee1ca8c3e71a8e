import type { Checklist } from "@ggr/domain/content/map";
import type { Build } from "../build";
import { Directory } from "../directory";
import { titleIn } from "../folder/row";
import { readTable, TABLE_FILE } from "../folder/table";
import { FILE_RULES, namedTraits } from "../identity/namedRules";
import type { BuiltMarker } from "../maps/markers";
import { readable, safeName, stemOf } from "../names";
import { Fault, quote } from "../problems";
import { pictureIn, proseIn } from "./common";

/** Also tells each marker the first checklist that it is on. */
export async function readChecklists(
  build: Build,
  markers: Directory<BuiltMarker>,
): Promise<{ checklists: Checklist[]; directory: Directory<Checklist> }> {
  const { folder, problems, gameId } = build;
  const claimants = await problems.each(folder.under("checklists", TABLE_FILE), async (file) => {
    const rows = readTable(build, file, {
      required: ["marker"],
      optional: ["text", "screenshot", "checklist"],
    });
    const listed = new Set<BuiltMarker>();
    const locations = await problems.each(rows, async (row) => {
      const marker = markers.require(row.required("marker"), row);
      if (listed.has(marker)) throw new Fault(row, `${quote(row.text("marker"))} is listed twice.`);
      listed.add(marker);
      const screenshotUrl = await pictureIn(build, row, "screenshot");
      return { markerId: marker.id, text: proseIn(row, "text"), screenshotUrl };
    });
    const stem = stemOf(file);
    const name = rows.map((row) => titleIn(row, "checklist")).find(Boolean) ?? readable(stem);
    const locationIds = locations.map(({ markerId }) => markerId);
    return {
      traits: namedTraits("checklist", name, file, locationIds.join()),
      wanted: () => safeName(stem),
      stem,
      listed,
      checklist: { guideId: gameId, name, locationIds, locations },
    };
  });

  const directory = new Directory<Checklist>("checklist");
  const checklists = build.ledger
    .assign(gameId, "checklists", claimants, FILE_RULES)
    .map(([id, { stem, listed, checklist }]) => {
      for (const marker of listed) marker.checklistId ??= id;
      const record = { id, ...checklist };
      directory.add(record, stem, record.name);
      return record;
    });
  return { checklists, directory };
}
