import type { Achievement, Platform, Tracked } from "@ggr/domain/content/achievement";
import type { Build } from "../build";
import type { Directory } from "../directory";
import * as field from "../folder/fields";
import type { Row } from "../folder/row";
import { rowIds } from "../identity/editorIds";
import { namedTraits, ROW_RULES } from "../identity/namedRules";
import { shortHash, slug } from "../names";
import { parseAddress } from "../pages/addresses";
import type { SiteMap } from "../pages/siteMap";
import { Fault, type Place, quote } from "../problems";
import { BROKEN_LINK, IGNORED } from "../warningKinds";
import { proseIn, readRows, tableFiles } from "./common";

type Column =
  | "name"
  | "id"
  | "platform"
  | "requirement"
  | "difficulty"
  | "hours"
  | "page"
  | "tracks"
  | "secret";

const PLATFORMS: [Platform, RegExp][] = [
  ["ps", /^(ps|psn|playstation) ?\d?$/i],
  ["xbox", /^xbox/i],
  ["pc", /^(pc|steam|windows|)$/i],
];

export async function readAchievements(
  build: Build,
  siteMap: SiteMap,
  findTracked: Directory<Tracked>["find"],
): Promise<Achievement[]> {
  const { gameId, problems } = build;
  const rows = await readRows<Column>(build, tableFiles(build, "achievements"), {
    required: ["name"],
    optional: ["id", "platform", "requirement", "difficulty", "hours", "page", "tracks", "secret"],
    numeric: ["difficulty", "hours"],
    aliases: { title: "name", description: "requirement", hidden: "secret" },
  });
  // Each platform has its own set, so an id may be used once in each.
  const idOf = rowIds(rows, (row) => platformOf(row) ?? "");
  const claimants = await problems.each(rows, (row) => {
    const [id, name, platform] = [row.text("id"), row.required("name"), platformIn(row)];
    const requirement = proseIn(row, "requirement");
    const own = idOf(row);
    const secret = isSecret(build, row);
    const tracked = row.text("tracks") ? findTracked(row.text("tracks")) : undefined;
    if (tracked && "cause" in tracked)
      problems.warn(row, `Broken link. ${tracked.cause}`, BROKEN_LINK);
    return {
      editorId: id ? `${platform} ${id}` : undefined,
      idFile: own?.idFile,
      traits: namedTraits(platform, name, "", requirement),
      // An id is part of the address that players share.
      wanted: () => own?.wanted() ?? (secret ? shortHash(name, 8) : slug(name)),
      achievement: {
        platform,
        name,
        requirement,
        ...effortIn(row),
        guidePageId: pageAt(build, siteMap, row.text("page"), row),
        tracks: tracked?.value,
        isSecret: secret || undefined,
      },
    };
  });
  return build.ledger
    .assign(gameId, "achievements", claimants, ROW_RULES)
    .map(([id, { achievement }]) => ({ id, gameId, ...achievement }));
}

/** The id of the page at a path in the pages folder, or from a file. A path to nowhere is a warning. */
export function pageAt(
  { problems }: Build,
  siteMap: SiteMap,
  written: string | undefined,
  place: Place | (() => Place),
  fromFile = "",
): string | null {
  if (!written) return null;
  const address = parseAddress(written);
  const found =
    address.kind === "file" &&
    siteMap.find(fromFile, fromFile ? address.path : `/${address.path}`, address.anchor);
  if (found && found.pageId) return found.pageId;
  problems.warn(place, `Broken link. There is no page ${quote(written)}.`, BROKEN_LINK);
  return null;
}

function isSecret({ problems }: Build, row: Row<Column>): boolean {
  const written = row.text("secret");
  const flag = written ? field.flag.safeParse(written).data : false;
  if (flag === undefined) {
    problems.warn(row, `"secret" must be yes or no, not ${quote(written)}.`, IGNORED);
  }
  return !!flag;
}

function platformOf(row: Row<Column>): Platform | undefined {
  return PLATFORMS.find(([, pattern]) => pattern.test(row.text("platform")))?.[0];
}

function platformIn(row: Row<Column>): Platform {
  const platform = platformOf(row);
  if (platform) return platform;
  throw new Fault(row, `"platform" must be ps, xbox or pc, not ${quote(row.text("platform"))}.`);
}

function effortIn(row: Row<Column>): Pick<Achievement, "difficulty" | "hours"> {
  const [difficulty, hours] = [row.number("difficulty"), row.number("hours")];
  if (
    difficulty !== null &&
    !(Number.isInteger(difficulty) && difficulty >= 1 && difficulty <= 10)
  ) {
    throw new Fault(row, '"difficulty" must be a whole number from 1 to 10.');
  }
  if (hours !== null && hours < 0) throw new Fault(row, '"hours" cannot be negative.');
  return { difficulty, hours };
}
