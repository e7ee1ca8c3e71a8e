import type { InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import { STORED_ROUTES } from "@ggr/domain/downloads/storedRoutes";
import { gameOf } from "@ggr/domain/ids";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import type { AxiosRequestConfig } from "axios";
import { api, ApiError, type InputArgument, isOffline, isServerFault } from "../api/client";
import { online$ } from "../api/connection";
import { queryClient } from "../api/queryClient";
import { type QueryKey, queryKeyOf } from "../api/queryKey";
import { session$ } from "../session/session";
import {
  changeCopy,
  type Download,
  downloads,
  findDownload,
  isReadable,
  ownDownload,
  ownDownloads,
  type Readable,
} from "./records";

/** The server's answer also has what members add, which changes with no new edition. */
const FULLER_ONLINE: RouteKey[] = [
  "GET /api/achievements/:id",
  "GET /api/games/:id/achievement-progress",
];

/** The server packs a game when it is first asked about an edition, and a large one takes a while. */
export const PACKING = { timeout: 60_000 };

/** Every id starts with its game's. */
function gameAskedOf(input: unknown): string {
  return gameOf((input as { params?: { id?: string } } | undefined)?.params?.id ?? "");
}

/** Asks the server for its editions, and notes on the copy whether they are others. */
function editionCheck({ id, userId, guide }: Download): UseQueryOptions<null> {
  const route = "GET /api/guides/:id/download/edition";
  return {
    queryKey: queryKeyOf(route, { download: id }, userId),
    async queryFn() {
      const asked = findDownload(id);
      const offered = await api(
        route,
        { params: { id: guide.id } },
        { ...PACKING, asUser: userId },
      );
      if (!isReadable(asked) || findDownload(id)?.copy !== asked.copy) return null;
      const { edition, game, extras, outdated = false } = asked.copy;
      const restDiffers = game !== offered.game || (extras?.edition ?? null) !== offered.extras;
      const differs = edition !== offered.edition || (!!game && restDiffers);
      if (differs !== outdated) await changeCopy(asked, { outdated: differs });
      return null;
    },
  };
}

export function useEditionCheck(download: Download): void {
  useQuery({ ...editionCheck(download), enabled: isReadable(download) });
}

/**
 * The one choice between a download and the server. A game's copy answers first, so that a weak
 * signal costs no wait, and an outdated copy only when the server cannot.
 */
export async function readRoute<Key extends RouteKey>(
  key: Key,
  input: InputOf<Key>,
  config: AxiosRequestConfig,
): Promise<ResponseOf<Key>> {
  const fromServer = (): Promise<ResponseOf<Key>> =>
    api(key, ...([input, config] as InputArgument<Key, [object]>));
  const download = ownDownload(gameAskedOf(input));
  if (!isReadable(download) || (config.asUser ?? download.userId) !== download.userId) {
    return fromServer();
  }

  // Anything but `locked` means that the copy is damaged, and the server may still answer.
  const fromCopy = (): Promise<ResponseOf<Key> | undefined> =>
    import("./copyRoutes")
      .then(({ readFromCopy }) => readFromCopy(download, key, input))
      .catch((error: unknown) => (error instanceof ApiError ? Promise.reject(error) : undefined));

  const online = online$.peek();
  if (online) void queryClient.prefetchQuery(editionCheck(download));
  if (!online || !(download.copy.outdated || FULLER_ONLINE.includes(key))) {
    return (await fromCopy()) ?? fromServer();
  }
  return fromServer().catch(async (error: unknown) => {
    const outOfReach = isOffline(error) || isServerFault(error);
    return (outOfReach && (await fromCopy())) || Promise.reject(error);
  });
}

/** Whether a download has this answer, so that the cache need not. */
export function isInCopy([route, { input }]: QueryKey): boolean {
  const isStored = STORED_ROUTES.some((stored) => stored === route);
  return isStored && !!ownDownload(gameAskedOf(input))?.copy?.game;
}

let shown = new Map<string, Readable["copy"]>();

/** What is on screen of a game is read again when its copy comes, goes or changes. */
function followCopies(): void {
  const before = shown;
  const readable = ownDownloads().filter(isReadable);
  shown = new Map(readable.map(({ guide, copy }) => [guide.id, copy]));
  void queryClient.invalidateQueries({
    predicate({ queryKey }) {
      const gameId = gameAskedOf(queryKey[1].input);
      return before.get(gameId) !== shown.get(gameId);
    },
  });
}

downloads.onChange(followCopies);
session$.onChange(followCopies);
