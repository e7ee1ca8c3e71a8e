import type { StoreGame } from "@ggr/domain/shelf/importPlan";
import type { SteamProfile } from "@ggr/domain/shelf/steamProfile";
import { z } from "zod";
import { Refusal } from "../http/refusal";

export const SteamSettings = z.object({
  /** Without it, importing is refused with a message. */
  STEAM_API_KEY: z.string().optional(),
  STEAM_API_URL: z.url({ protocol: /^https?$/ }).default("https://api.steampowered.com"),
});
export type SteamSettings = z.output<typeof SteamSettings>;

export interface SteamLibrary {
  steamId: string;
  /** The name that the profile shows. */
  owner: string;
  games: StoreGame[];
}

/** For all the calls of one import. The app waits 10 s, and should hear why it failed. */
const PATIENCE_MS = 8000;
const PUBLIC = 3;

const REFUSALS = {
  steam_not_set_up: [503, "Steam import isn't set up on this server. Use Add game instead."],
  steam_key_refused: [502, "Steam refused this server's key. Use Add game until that is mended."],
  steam_busy: [429, "Steam is getting too many requests. Try again in a few minutes."],
  steam_unreachable: [502, "Steam isn't answering. Try again later."],
  unknown_profile: [404, "Steam has no profile with that ID or custom name."],
  private: [403, "Profile is private"],
  empty_library: [422, "That Steam library has no games."],
} as const;

function refusal(code: keyof typeof REFUSALS): Refusal {
  return new Refusal(REFUSALS[code][0], code, REFUSALS[code][1]);
}

const Resolved = z.object({ success: z.number(), steamid: z.string().optional() });
const Summaries = z.object({
  players: z.array(
    z.object({ communityvisibilitystate: z.number(), personaname: z.string().default("") }),
  ),
});
/** Steam leaves `games` out when there are none, and the count too when they are private. */
const Games = z.object({
  game_count: z.number().optional(),
  games: z
    .array(
      z.object({
        appid: z.int(),
        name: z.string().default(""),
        playtime_forever: z.number().default(0),
        playtime_2weeks: z.number().default(0),
      }),
    )
    .default([]),
});

async function ask<Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  try {
    const reply = await fetch(url, { signal, redirect: "error" });
    if (reply.ok) return z.object({ response: schema }).parse(await reply.json()).response;
    await reply.body?.cancel();
    if (reply.status === 429) throw refusal("steam_busy");
    throw refusal([401, 403].includes(reply.status) ? "steam_key_refused" : "steam_unreachable");
  } catch (error) {
    // The cause is not passed on, as it may quote the address, which holds the key.
    throw error instanceof Refusal ? error : refusal("steam_unreachable");
  }
}

/** A public profile's games. Every other outcome is refused with a message of its own. */
export async function fetchLibrary(
  { STEAM_API_KEY: key, STEAM_API_URL: base }: SteamSettings,
  profile: SteamProfile,
): Promise<SteamLibrary> {
  if (!key) throw refusal("steam_not_set_up");
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const call = <Reply>(path: string, query: object, schema: z.ZodType<Reply>): Promise<Reply> => {
    const search = new URLSearchParams({ key, ...query });
    return ask(`${base.replace(/\/$/, "")}/${path}/?${search}`, schema, signal);
  };

  const steamid =
    "name" in profile
      ? (await call("ISteamUser/ResolveVanityURL/v1", { vanityurl: profile.name }, Resolved))
          .steamid
      : profile.steamId;
  if (!steamid) throw refusal("unknown_profile");
  // The game calls cannot tell an unknown profile from a private one, and show the key's owner all.
  const summaries = await call(
    "ISteamUser/GetPlayerSummaries/v2",
    { steamids: steamid },
    Summaries,
  );
  const [player] = summaries.players;
  if (!player) throw refusal("unknown_profile");
  if (player.communityvisibilitystate !== PUBLIC) throw refusal("private");

  const everything = {
    steamid,
    include_appinfo: "1",
    include_played_free_games: "1",
    // Otherwise Steam leaves out the many small games that it has not vetted.
    skip_unvetted_apps: "false",
  };
  const [owned, recent] = await Promise.all([
    call("IPlayerService/GetOwnedGames/v1", everything, Games),
    // Games borrowed from a family library are only here.
    call("IPlayerService/GetRecentlyPlayedGames/v1", { steamid }, Games),
  ]);
  if (owned.game_count === undefined) throw refusal("private");

  const recentIds = new Set(recent.games.map(({ appid }) => appid));
  const byId = new Map([...recent.games, ...owned.games].map((game) => [game.appid, game]));
  if (byId.size === 0) throw refusal("empty_library");
  const games = [...byId.values()].map((game) => ({
    appId: game.appid,
    name: game.name.trim() || `Steam game ${game.appid}`,
    minutes: game.playtime_forever,
    recent: recentIds.has(game.appid) || game.playtime_2weeks > 0,
  }));
  return { steamId: steamid, owner: player.personaname.trim() || steamid, games };
}
