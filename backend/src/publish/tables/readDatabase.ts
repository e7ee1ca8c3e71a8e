import type { Creature, Item } from "@ggr/domain/content/database";
import { matchupsOf, weaknessesIn } from "@ggr/domain/database/matchups";
import type { Build } from "../build";
import { Directory, uniqueIds } from "../directory";
import { type Row, titleIn } from "../folder/row";
import type { Claimant } from "../identity/matching";
import { type NamedTraits, namedTraits, ROW_RULES } from "../identity/namedRules";
import { readable, safeName, slug, stemOf } from "../names";
import { Fault } from "../problems";
import { BROKEN_LINK } from "../warningKinds";
import { pictureIn, proseIn, readRows, tableFiles } from "./common";
import { readTypes, type Types } from "./typeChart";

export interface Database {
  items: Item[];
  creatures: Creature[];
  /** Items and creatures together. */
  entries: Directory<Item | Creature>;
}

type EntryColumn = "id" | "name" | "description" | "image";
type CreatureColumn = EntryColumn | "number" | "types" | "evolvesTo" | "weakTo" | "resists";

interface Draft extends Claimant<NamedTraits> {
  record: Item | Creature;
  row: Pick<Row<CreatureColumn>, "file" | "line">;
  /** The editor's id as typed. */
  reference: string;
  evolvesTo: string[];
}

export async function readDatabase(build: Build): Promise<Database> {
  const errorsBefore = build.problems.refused.length;
  const drafts = [...(await draftItems(build)), ...(await draftCreatures(build))];
  const entries = new Directory<Item | Creature>("item or creature");
  const creaturesByName = new Directory<Creature>("creature");
  const items: Item[] = [];
  const creatures: Creature[] = [];
  // One scope for both, as a marker's `itemId` may name either.
  for (const [id, draft] of build.ledger.assign(build.gameId, "entries", drafts, ROW_RULES)) {
    const { record, reference } = draft;
    record.id = id;
    entries.add(record, reference, record.name);
    if ("category" in record) items.push(record);
    else {
      creatures.push(record);
      creaturesByName.add(record, reference, record.name);
    }
  }
  entries.excuse(build.problems.refused.slice(errorsBefore));

  for (const { record, row, evolvesTo } of drafts) {
    if ("category" in record) continue;
    for (const reference of evolvesTo) {
      const found = creaturesByName.find(reference);
      if ("cause" in found)
        build.problems.warn(row, `The evolution is left out. ${found.cause}`, BROKEN_LINK);
      else if (!record.evolvesTo.includes(found.value.id)) record.evolvesTo.push(found.value.id);
    }
  }
  return { items, creatures, entries };
}

async function draftItems(build: Build): Promise<Draft[]> {
  const rows = await readRows(build, tableFiles(build, "items"), {
    required: ["name"],
    optional: ["id", "category", "description", "image"],
    othersAllowed: true,
  });
  const checkId = uniqueIds();
  return build.problems.each(rows, async (row) => {
    checkId(row.text("id"), row);
    const category = titleIn(row, "category") || readable(stemOf(row.file));
    return draftOf(row, { ...(await entryOf(build, row)), category }, category, []);
  });
}

async function draftCreatures(build: Build): Promise<Draft[]> {
  const types = await readTypes(build);
  const rows = await readRows<CreatureColumn>(build, tableFiles(build, "creatures"), {
    required: ["name"],
    optional: ["id", "number", "types", "evolvesTo", "weakTo", "resists", "description", "image"],
    numeric: ["number"],
    othersAllowed: true,
    aliases: { type: "types" },
  });
  const checkId = uniqueIds();
  return build.problems.each(rows, async (row) => {
    checkId(row.text("id"), row);
    build.folder.budget.spend("creatures", 1, row);
    const number = row.number("number");
    if (number !== null && !Number.isSafeInteger(number)) {
      throw new Fault(row, '"number" must be a whole number.');
    }
    const record = { ...(await entryOf(build, row)), number, evolvesTo: [], ...typing(row, types) };
    return draftOf(row, record, String(number), row.list("evolvesTo"));
  });
}

function typing(
  row: Row<CreatureColumn>,
  { chart, spell }: Types,
): Pick<Creature, "types" | "weakTo" | "resists" | "matchups"> {
  const listed = (column: CreatureColumn): string[] => [...new Set(row.list(column).map(spell))];
  const types = listed("types");
  const matchups = matchupsOf(chart, types);
  const { weakTo, resists } = weaknessesIn(matchups);
  return {
    types,
    weakTo: row.text("weakTo") ? listed("weakTo") : weakTo,
    resists: row.text("resists") ? listed("resists") : resists,
    matchups,
  };
}

async function entryOf<Extra extends string>(
  build: Build,
  row: Row<EntryColumn | Extra>,
): Promise<Omit<Item, "category">> {
  return {
    id: "",
    gameId: build.gameId,
    name: row.required("name"),
    description: proseIn(row, "description"),
    stats: row.others(),
    artUrl: await pictureIn(build, row, "image"),
    markerIds: [],
  };
}

function draftOf<Extra extends string>(
  row: Row<EntryColumn | Extra>,
  record: Item | Creature,
  home: string,
  evolvesTo: string[],
): Draft {
  const kind = "category" in record ? "item" : "creature";
  const reference = row.text("id");
  const stats = record.stats.map(({ key, value }) => `${key}=${value}`).sort();
  const body = [record.description, record.artUrl, ...stats].filter(Boolean).join("\n");
  return {
    // An item and a creature may have the same id in their two tables.
    editorId: reference ? (kind === "item" ? reference : `\n${reference}`) : undefined,
    traits: namedTraits(kind, record.name, home, body),
    wanted: () => (reference ? safeName(reference) : slug(record.name)),
    record,
    row,
    reference,
    evolvesTo,
  };
}
