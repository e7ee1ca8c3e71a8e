import type { Achievement } from "@ggr/domain/content/achievement";
import type { Article } from "@ggr/domain/content/article";
import type { Creature, Item, Stat } from "@ggr/domain/content/database";
import type { Change, Guide } from "@ggr/domain/content/guide";
import type { Checklist, GameMap, MapShapes, Marker } from "@ggr/domain/content/map";
import type { Json } from "../json";
import type { StoredPlaythrough } from "./playthrough";

/** A published record as the API returns it, and its place in the editor's order, from 1. */
interface Published<Value> {
  id: string;
  gameId: string;
  position: number;
  record: Json<Value>;
}

/**
 * Only publishing writes these. Players' rows name content by id without a foreign key, so that
 * they outlive content that vanishes.
 */
export interface ContentTables {
  /** One row. Every publish raises `revision` in its transaction; caches hang on it. */
  catalogue: { id: number; revision: number };
  /** That number at each game's last change. A game without a row counts as 0. */
  gameRevisions: { gameId: string; revision: number };
  games: {
    id: string;
    /** 0 once unpublished: its rows stay, and no route shows them. */
    listed: number;
    pageCount: number;
    achievementCount: number;
    releaseDate: string | null;
    contentUpdatedAt: string;
    /** The date of the first update that has yet to come out. */
    nextUpdateOn: string | null;
    steamAppId: number | null;
    /** The page with the achievement roadmap. */
    roadmapPageId: string | null;
    /** `searchKey(title, publisher, ...otherNames)`. */
    searchKey: string;
    /** `sortKey(title)`. */
    titleKey: string;
    /** `sortKey(publisher)`. */
    publisherKey: string;
    record: Json<Guide>;
  };
  /** Publishing's own memory of a game. No route reads it. */
  publications: {
    gameId: string;
    /** Counts the game's publishes, so that two at once cannot both build on the same ids. */
    serial: number;
    folderName: string;
    /** See publish/sourceStamp.ts. */
    receipt: Json<unknown>;
    /** See publish/identity/ledger.ts. */
    ledger: Json<unknown>;
  };
  /** A first publish has no row. */
  contentUpdates: { gameId: string; at: string; changes: Json<Change[]> };
  pages: {
    id: string;
    gameId: string;
    position: number;
    depth: number;
    title: string;
    revision: string;
    imageUrls: Json<string[]>;
    html: string;
  };
  /** A fingerprint of each paragraph of a revision that the publish numbered `endedIn` replaced. */
  pageHistory: {
    gameId: string;
    pageId: string;
    revision: string;
    endedIn: number;
    wording: Json<string[]>;
  };
  /** Which pages link to a marker, item or checklist. */
  pageMentions: { gameId: string; pageId: string; targetId: string };
  maps: Published<GameMap> & {
    /** `searchKey(name, game's title, publisher, ...otherNames)`. */
    searchKey: string;
    /** Ids of markers that were published once and are not now. */
    removedMarkerIds: Json<string[]>;
    shapes: Json<MapShapes>;
  };
  markers: Omit<Marker, "status" | "authorId" | "rejectReason"> & {
    position: number;
    /** Null where release 0.1.0 published the marker. */
    details: Json<Stat[]> | null;
  };
  /** One row for each game, under its id. */
  playthroughs: Published<StoredPlaythrough>;
  checklists: Published<Checklist>;
  items: Published<Item>;
  creatures: Published<Creature>;
  /** `searchKey` is `searchKey(name, requirement)`. */
  achievements: Published<Achievement> & { searchKey: string };
  articles: Published<Article> & { kind: Article["kind"]; date: string };
}
