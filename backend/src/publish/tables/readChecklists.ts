import type { Checklist } from "@ggr/domain/content/map";
import { checklistRowsOf } from "@ggr/domain/progress/tickIds";
import type { Build } from "../build";
import { Directory } from "../directory";
import { type Row, titleIn } from "../folder/row";
import { readTable, TABLE_FILE } from "../folder/table";
import { FILE_RULES, namedTraits } from "../identity/namedRules";
import { STEP_RULES, stepClaimants } from "../identity/stepRules";
import type { BuiltMarker } from "../maps/markers";
import { readable, safeName, stemOf } from "../names";
import { Fault, quote } from "../problems";
import { IGNORED } from "../warningKinds";
import { pictureIn, proseIn } from "./common";

type Column = "marker" | "text" | "id" | "screenshot" | "checklist";
type Location = Checklist["locations"][number];

interface Line {
  row: Row<Column>;
  location: Location;
}

export interface Checklists {
  checklists: Checklist[];
  directory: Directory<Checklist>;
  /** By a row's own id, its marker. With it, a tick outlives a marker's being added or removed. */
  rowMarkers: Record<string, string>;
}

/** Also tells each marker the first checklist that it is on. */
export async function readChecklists(
  build: Build,
  markers: Directory<BuiltMarker>,
): Promise<Checklists> {
  const { folder, problems, gameId } = build;
  const claimants = await problems.each(folder.under("checklists", TABLE_FILE), async (file) => {
    const rows = readTable<Column>(build, file, {
      required: [],
      optional: ["marker", "text", "id", "screenshot", "checklist"],
    });
    const listed = new Set<BuiltMarker>();
    const lines = await problems.each(rows, async (row): Promise<Line> => {
      const text = proseIn(row, "text");
      const marker = row.text("marker") ? markers.require(row.required("marker"), row) : undefined;
      if (!marker && !text) throw new Fault(row, 'A row needs a "marker" or a "text".');
      if (marker && listed.size === listed.add(marker).size) {
        throw new Fault(row, `${quote(row.text("marker"))} is listed twice.`);
      }
      const screenshotUrl = await pictureIn(build, row, "screenshot");
      return { row, location: { markerId: marker?.id ?? null, text, screenshotUrl } };
    });
    const stem = stemOf(file);
    const name = rows.map((row) => titleIn(row, "checklist")).find(Boolean) ?? readable(stem);
    const body = lines.map(({ location }) => location.markerId ?? location.text).join();
    const traits = namedTraits("checklist", name, file, body);
    return { traits, wanted: () => safeName(stem), stem, name, listed, lines };
  });
  const assigned = build.ledger.assign(gameId, "checklists", claimants, FILE_RULES);
  const rowIds = identifyRows(build, assigned);

  const directory = new Directory<Checklist>("checklist");
  const checklists = assigned.map(([id, { stem, name, listed, lines }]) => {
    for (const marker of listed) marker.checklistId ??= id;
    const locations = lines.map(({ location }) => location);
    const locationIds = locations.map(
      (location) => location.markerId ?? rowIds.get(location) ?? "",
    );
    const record = { id, guideId: gameId, name, locationIds, locations };
    directory.add(record, stem, name);
    return record;
  });
  const rowMarkers = Object.fromEntries(
    [...rowIds].flatMap(([{ markerId }, rowId]) => (markerId ? [[rowId, markerId]] : [])),
  );
  return { checklists, directory, rowMarkers };
}

/** Every row with words gets an id, as a step does. */
function identifyRows(
  { ledger, gameId, problems }: Build,
  checklists: [id: string, { lines: Line[] }][],
): Map<Location, string> {
  const homes = checklists.map(([id, { lines }]) => ({
    id,
    steps: lines
      .filter(({ location }) => location.text)
      .map(({ row, location }) => {
        const { text, markerId } = location;
        return {
          row,
          location,
          text,
          section: "",
          marker: markerId ?? "",
          editorId: row.text("id"),
        };
      }),
  }));
  const claimants = stepClaimants(homes, ({ row, editorId }) => {
    const message = `Several rows have the id ${quote(editorId)}, so their words tell them apart.`;
    problems.warn(row, message, IGNORED);
  });
  const assigned = ledger.assign(checklistRowsOf(gameId), "rows", claimants, STEP_RULES);
  return new Map(assigned.map(([id, { written }]) => [written.location, id]));
}
