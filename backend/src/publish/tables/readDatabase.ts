import type { Creature, Item } from "@ggr/domain/content/database";
import { matchupsOf, weaknessesIn } from "@ggr/domain/database/matchups";
import type { Build } from "../build";
import { Directory } from "../directory";
import { titleIn } from "../folder/row";
import { type RowId, rowIds } from "../identity/editorIds";
import type { Claimant } from "../identity/matching";
import { type NamedTraits, namedTraits, ROW_RULES } from "../identity/namedRules";
import { firstSpellings, labelled, readable, slug, stemOf } from "../names";
import { Fault, type Place } from "../problems";
import { BROKEN_LINK } from "../warningKinds";
import { pictureIn, proseIn, readRows, tableFiles } from "./common";
import { type JoinedRow, joinTables } from "./joinTables";
import { readTypes, type Types } from "./typeChart";

export interface Database {
  items: Item[];
  creatures: Creature[];
  /** Items and creatures together. */
  entries: Directory<Item | Creature>;
}

type EntryColumn = "id" | "name" | "category" | "description" | "image";
type CreatureColumn = EntryColumn | "number" | "types" | "evolvesTo" | "weakTo" | "resists";

interface Draft extends Claimant<NamedTraits> {
  record: Item | Creature;
  row: Place;
  /** The editor's id as typed. */
  reference: string;
  /** Its name, and what else a link may call it. */
  names: string[];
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
    const { record, reference, names } = draft;
    record.id = id;
    entries.add(record, reference, ...names);
    if ("category" in record) items.push(record);
    else {
      creatures.push(record);
      creaturesByName.add(record, reference, ...names);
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
  const rows = await readRows<EntryColumn>(build, tableFiles(build, "items"), {
    required: ["name"],
    optional: ["id", "category", "description", "image"],
    othersAllowed: true,
    standIn: "id",
  });
  const things = joinTables<EntryColumn>(rows, build.problems);
  const idOf = rowIds(things.map((thing) => thing.at("id")));
  // A file that others only add to, such as base.csv, is no category.
  const addedTo = new Set(things.flatMap(({ main, rows }) => (rows.length > 1 ? main.file : [])));
  const joined = new Set(things.flatMap(({ rows }) => rows.slice(1).map(({ file }) => file)));
  const isOneList =
    addedTo.size === 1 &&
    things.every(({ main: { file } }) => addedTo.has(file) || joined.has(file));
  const spell = firstSpellings();
  return build.problems.each(things, async (thing) => {
    const id = idOf(thing.at("id"));
    const category =
      titleIn(thing.at("category"), "category") ||
      (isOneList ? "Items" : readable(stemOf(thing.main.file)));
    return draftOf(
      thing,
      id,
      { ...(await entryOf(build, thing)), category: spell(category) },
      category,
      [],
    );
  });
}

async function draftCreatures(build: Build): Promise<Draft[]> {
  const types = await readTypes(build);
  const rows = await readRows<CreatureColumn>(build, tableFiles(build, "creatures"), {
    required: ["name"],
    optional: ["id", "number", "types", "evolvesTo", "weakTo", "resists", "description", "image"],
    numeric: ["number"],
    othersAllowed: true,
    standIn: "id",
    aliases: { type: "types" },
  });
  const things = joinTables<CreatureColumn>(rows, build.problems);
  const idOf = rowIds(things.map((thing) => thing.at("id")));
  return build.problems.each(things, async (thing) => {
    const id = idOf(thing.at("id"));
    build.folder.budget.spend("creatures", 1, thing.main);
    const number = thing.at("number").number("number");
    if (number !== null && !Number.isSafeInteger(number)) {
      throw new Fault(thing.at("number"), '"number" must be a whole number.');
    }
    const record = {
      ...(await entryOf(build, thing)),
      number,
      evolvesTo: [],
      ...typing(thing, types),
    };
    return draftOf(thing, id, record, String(number), thing.at("evolvesTo").list("evolvesTo"));
  });
}

function typing(
  row: JoinedRow<CreatureColumn>,
  { chart, spell }: Types,
): Pick<Creature, "types" | "weakTo" | "resists" | "matchups"> {
  const listed = (column: CreatureColumn): string[] => [
    ...new Set(row.at(column).list(column).map(spell)),
  ];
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
  row: JoinedRow<EntryColumn | Extra>,
): Promise<Omit<Item, "category">> {
  return {
    id: "",
    gameId: build.gameId,
    name: row.at("name").required("name"),
    description: proseIn(row.at("description"), "description"),
    stats: row.others(),
    artUrl: await pictureIn(build, row.at("image"), "image"),
    markerIds: [],
  };
}

function draftOf<Extra extends string>(
  row: JoinedRow<EntryColumn | Extra>,
  id: RowId | undefined,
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
    idFile: id?.idFile,
    traits: namedTraits(kind, record.name, home, body),
    wanted: () => id?.wanted() ?? slug(record.name),
    record: { ...record, stats: labelled(record.stats) },
    row: row.main,
    reference,
    names: id ? [record.name, id.qualified] : [record.name],
    evolvesTo,
  };
}
