import { Platform } from "@ggr/domain/content/achievement";
import type { Guide } from "@ggr/domain/content/guide";
import { articleCounts } from "@ggr/domain/guides/articleCounts";
import { guideKeys } from "@ggr/domain/guides/guideOrder";
import { searchKey } from "@ggr/domain/text/search";
import { type Json, toJson } from "../../db/json";
import type { Tables } from "../../db/tables";
import type { Content } from "../readContent";

/** The tables whose rows have an id, owners first. */
export const LISTS = [
  "pages",
  "maps",
  "markers",
  "checklists",
  "items",
  "creatures",
  "achievements",
  "articles",
  "playthroughs",
] as const;
export type List = (typeof LISTS)[number];

/** One game's content, as it is stored. */
export type Rows = { [Table in List | "pageMentions"]: Tables[Table][] };

export function rowsOf(content: Content): Rows {
  const { gameId, value: game } = content.settings;
  const published = <Value extends { id: string }>(
    record: Value,
    index: number,
  ): { id: string; gameId: string; position: number; record: Json<Value> } => ({
    id: record.id,
    gameId,
    position: index + 1,
    record: toJson(record),
  });
  return {
    pages: content.pages.map(({ mentions, imageUrls, ...page }, index) => ({
      ...page,
      gameId,
      position: index + 1,
      imageUrls: toJson(imageUrls),
    })),
    pageMentions: content.pages.flatMap(({ id, mentions }) =>
      mentions.map((targetId) => ({ gameId, pageId: id, targetId })),
    ),
    maps: content.maps.map(({ map, shapes, removedMarkerIds }, index) => ({
      ...published(
        { ...map, zoneCount: shapes.zones.length, routeCount: shapes.routes.length },
        index,
      ),
      searchKey: searchKey(map.name, game.title, game.publisher, ...game.otherNames),
      removedMarkerIds: toJson(removedMarkerIds),
      shapes: toJson(shapes),
    })),
    markers: content.maps.flatMap(({ markers }) => markers),
    checklists: content.checklists.map(published),
    items: content.items.map(published),
    creatures: content.creatures.map(published),
    achievements: content.achievements.map((achievement, index) => ({
      ...published(achievement, index),
      searchKey: searchKey(achievement.name, achievement.requirement),
    })),
    articles: content.articles.map((article, index) => ({
      ...published(article, index),
      kind: article.kind,
      date: article.date,
    })),
    playthroughs: [content.playthrough].map(published),
  };
}

export function guideOf(
  content: Content,
  freshness: Pick<Guide, "contentUpdatedAt" | "lastChange">,
  today: string,
): Guide {
  const { settings, pages, maps, items, creatures, achievements, articles } = content;
  const { nextUpdateOn, ...updates } = articleCounts(articles, today);
  const sets = Platform.options.map((each) =>
    achievements.filter(({ platform }) => platform === each),
  );
  return {
    id: settings.gameId,
    title: settings.value.title,
    otherNames: settings.value.otherNames,
    summary: settings.value.summary,
    publisher: settings.value.publisher,
    releaseDate: settings.value.releaseDate ?? null,
    coverUrl: content.coverUrl,
    isSample: settings.value.sample,
    pageCount: pages.length,
    stepCount: content.playthrough.pages.reduce((count, { steps }) => count + steps.length, 0),
    hasMaps: maps.length > 0,
    mapCount: maps.length,
    checklistCount: content.checklists.length,
    hasDatabase: items.length + creatures.length > 0,
    itemCount: items.length,
    creatureCount: creatures.length,
    achievementCount: Math.max(...sets.map((set) => set.length)),
    hasAchievementGuide:
      content.roadmapPageId !== null || achievements.some(({ guidePageId }) => guidePageId),
    ...updates,
    ...freshness,
  };
}

export function gameRowOf(content: Content, guide: Guide, today: string): Tables["games"] {
  return {
    id: guide.id,
    listed: 1,
    pageCount: guide.pageCount,
    achievementCount: guide.achievementCount,
    releaseDate: guide.releaseDate,
    contentUpdatedAt: guide.contentUpdatedAt,
    nextUpdateOn: articleCounts(content.articles, today).nextUpdateOn,
    steamAppId: content.settings.value.steamAppId ?? null,
    roadmapPageId: content.roadmapPageId,
    ...guideKeys(guide),
    record: toJson(guide),
  };
}
