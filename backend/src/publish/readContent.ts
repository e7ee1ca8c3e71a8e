import type { Achievement } from "@ggr/domain/content/achievement";
import type { Article } from "@ggr/domain/content/article";
import type { Creature, Item } from "@ggr/domain/content/database";
import type { Checklist } from "@ggr/domain/content/map";
import type { StoredPlaythrough } from "../db/tables/playthrough";
import type { Build } from "./build";
import type { GuideSettings } from "./guideSettings";
import { type BuiltMap, readMaps } from "./maps/readMaps";
import { WIDEST } from "./media/pictures";
import { withoutExtension } from "./names";
import { refuseIgnoredFiles } from "./nothingRead";
import { readArticles } from "./pages/readArticles";
import { type BuiltPage, readPages } from "./pages/readPages";
import { readSteps } from "./steps/readSteps";
import { collectibleMarkerIds, sharedTicksOf } from "./steps/sharedTicks";
import { trackedFinder } from "./steps/tracked";
import { pageAt, readAchievements } from "./tables/readAchievements";
import { readChecklists } from "./tables/readChecklists";
import { readDatabase } from "./tables/readDatabase";
import { UNREAD_FILE } from "./warningKinds";

/** A guide folder, checked and with its ids. */
export interface Content {
  settings: GuideSettings;
  coverUrl: string | null;
  roadmapPageId: string | null;
  pages: BuiltPage[];
  maps: BuiltMap[];
  checklists: Checklist[];
  items: Item[];
  creatures: Creature[];
  achievements: Achievement[];
  articles: Article[];
  /** Its `formerTicks` are empty, as they take the previous publish to know. */
  playthrough: StoredPlaythrough;
}

const WORKBOOK = /\.(xlsx?|ods)$/i;

/** Reads each kind of content after the kinds that it refers to. */
export async function readContent(build: Build, settings: GuideSettings): Promise<Content> {
  const { cover, roadmap } = settings.value;
  for (const file of build.folder.under(".", WORKBOOK)) {
    if (build.folder.find(`${withoutExtension(file)}.csv`)) continue;
    build.problems.warn(
      { file },
      'Workbooks are not read. Save the sheet as "CSV UTF-8".',
      UNREAD_FILE,
    );
  }
  const { items, creatures, entries } = await readDatabase(build);
  const { maps, markers } = await readMaps(build, entries);
  const { checklists, directory, rowMarkers } = await readChecklists(build, markers);
  const targets = { marker: markers, item: entries, checklist: directory };
  const collectibleIds = collectibleMarkerIds(maps);
  const { pages, siteMap, steps } = await readPages(build, settings, targets, (...read) =>
    readSteps({ build, settings, maps, markers, collectibleIds }, ...read),
  );
  const sharedTicks = {
    ...sharedTicksOf(steps, [...items, ...creatures], collectibleIds),
    ...rowMarkers,
  };
  const coverPicture =
    cover && (await build.pictures.find(cover, ["."], settings.at("cover"), WIDEST.cover));
  const content = {
    settings,
    coverUrl: coverPicture ? coverPicture.url : null,
    roadmapPageId: pageAt(build, siteMap, roadmap, settings.at("roadmap")),
    pages,
    maps,
    checklists,
    items,
    creatures,
    achievements: await readAchievements(build, siteMap, trackedFinder(directory, maps)),
    articles: await readArticles(build, siteMap, targets),
    playthrough: { id: build.gameId, ...steps, sharedTicks, formerTicks: [] },
  };
  const lists = Object.values(content).filter((value) => Array.isArray(value));
  if (lists.every((list) => list.length === 0)) refuseIgnoredFiles(build);
  return content;
}
