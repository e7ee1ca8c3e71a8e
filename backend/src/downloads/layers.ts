import type { Layer } from "@ggr/domain/api/downloads";
import { endpoints } from "@ggr/domain/api/index";
import type { GameMap } from "@ggr/domain/content/map";
import type { StoredRoute } from "@ggr/domain/downloads/storedRoutes";
import { cached } from "../cache/contentCache";
import type { Context } from "../context";
import { giveWay } from "../giveWay";
import { getGuide } from "../guides/service";
import { declaredPart, jsonText } from "../http/jsonReply";
import { listMaps } from "../maps/service";
import { countSubmitted } from "../maps/submittedMarkers";
import { contentHash, type MediaStore } from "../media/mediaStore";
import { AnswerShards } from "./answerShards";
import { deflate } from "./compression";
import { BYTES_PER_ENTRY, type Edition, pictureFiles } from "./editions";
import { gameAnswers } from "./gameAnswers";

const BYTES_PER_TILE = 60;
/** A field's whole value. Quotes in anyone's words are escaped, so words cannot match. */
const PICTURE_FIELD = /Url":"(\/media\/[0-9a-f]{32}\.webp)"/g;
const TILE_SET = /tiles\/\w+\//;
const TILE_KEY = /\/(\d+)\/(\d+)\/(\d+)\.webp$/;

export type BuiltLayer = Omit<Layer, "files"> & Pick<Edition, "files">;

export interface Layers {
  game: BuiltLayer;
  /** Only what differs for a member who has the extras. Null for a game without any. */
  extras: BuiltLayer | null;
}

type Tiles = Layer["tileSets"][number]["tiles"];

async function tilesOf(media: MediaStore, template: string): Promise<Tiles> {
  const tiles: Tiles = [];
  const [prefix] = TILE_SET.exec(template.slice(template.lastIndexOf("tiles/")))!;
  for await (const { key, size } of media.list(prefix)) {
    const [, z, x, y] = TILE_KEY.exec(key) ?? [];
    if (z) tiles.push([Number(z), Number(x), Number(y), size]);
  }
  return tiles.sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);
}

/** Gathers answers as text, and then writes them into files. */
class LayerDraft {
  readonly pictures = new Set<string>();
  private readonly routes = new Map<StoredRoute, AnswerShards>();

  add(route: StoredRoute, id: string, json: string): Promise<void> {
    for (const [, url] of json.matchAll(PICTURE_FIELD)) this.pictures.add(url!);
    const shards = this.routes.get(route) ?? new AnswerShards();
    this.routes.set(route, shards);
    return shards.add(id, json);
  }

  async finish(media: MediaStore, maps: GameMap[]): Promise<BuiltLayer> {
    const answers: Layer["answers"] = {};
    const files: Edition["files"] = new Map();
    for (const [route, shards] of this.routes) {
      const names: string[] = (answers[route] = []);
      for await (const [place, bytes] of shards.files()) {
        await giveWay();
        const name = `${contentHash(bytes)}.json`;
        names[place] = name;
        files.set(name, { name, bytes: bytes.length, gzipped: await deflate(bytes) });
      }
    }
    for (const file of await pictureFiles(media, this.pictures)) files.set(file.name, file);

    const templates = maps.flatMap(({ floors }) =>
      floors.flatMap((one) => one.tileUrlTemplate ?? []),
    );
    const tileSets: Layer["tileSets"] = [];
    for (const template of new Set(templates)) {
      tileSets.push({ template, tiles: await tilesOf(media, template) });
    }
    const edition = contentHash(JSON.stringify([answers, [...this.pictures], templates]));
    return { edition, answers, files, tileSets };
  }
}

async function readLayers({ db, media }: Context, gameId: string): Promise<Layers> {
  const { coverUrl } = await getGuide(db, gameId);
  const maps = await countSubmitted(db, await listMaps(db, gameId));
  const [game, extras] = [new LayerDraft(), new LayerDraft()];
  if (coverUrl) game.pictures.add(coverUrl);

  for await (const { route, id, free, extra } of gameAnswers(db, gameId, maps)) {
    await giveWay();
    const textOf = (value: unknown): Promise<string> =>
      jsonText(value && declaredPart(endpoints[route].response, value));
    const freeText = free === undefined ? undefined : await textOf(free);
    const extraText = extra === undefined ? undefined : await textOf(extra);
    if (freeText) await game.add(route, id, freeText);
    if (extraText && extraText !== freeText) await extras.add(route, id, extraText);
  }

  const hasExtras = maps.some((map) => [map, ...map.categories].some(({ isExtra }) => isExtra));
  const mapsThatAre = (extra: boolean): GameMap[] => maps.filter((map) => map.isExtra === extra);
  return {
    game: await game.finish(media, mapsThatAre(false)),
    extras: hasExtras ? await extras.finish(media, mapsThatAre(true)) : null,
  };
}

function memoryOf(layer: BuiltLayer | null): number {
  let bytes = 0;
  for (const { tiles } of layer?.tileSets ?? []) bytes += tiles.length * BYTES_PER_TILE;
  for (const file of layer?.files.values() ?? []) {
    bytes += BYTES_PER_ENTRY + ("gzipped" in file ? file.gzipped.length : 0);
  }
  return bytes;
}

/** All of a game's download but its pages. Refuses with 404 when the game is not published. */
export function layersOf(context: Context, gameId: string): Promise<Layers> {
  return cached(context.db, {
    gameId,
    name: "download layers",
    load: () => readLayers(context, gameId),
    bytesOf: ({ game, extras }) => memoryOf(game) + memoryOf(extras),
  });
}
