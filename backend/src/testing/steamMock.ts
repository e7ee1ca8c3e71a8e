import Fastify from "fastify";

export interface MockGame {
  appid: number;
  name: string;
  playtime_forever: number;
  playtime_2weeks?: number;
  /** From a family library: played, but not owned. */
  borrowed?: boolean;
  /** Listed only when asked for with `skip_unvetted_apps=false`. */
  unvetted?: boolean;
}

export interface MockProfile {
  steamId: string;
  name?: string;
  /** What is private. */
  hides?: "profile" | "gameDetails";
  games: MockGame[];
}

export interface SteamMock {
  /** The settings that point a server at it. */
  env: { STEAM_API_URL: string; STEAM_API_KEY: string };
  profiles: MockProfile[];
  /** While set, every call gets this status and a page of HTML. */
  failWith: number | null;
  close(): Promise<void>;
}

type Query = Record<string, string | undefined>;

const KEY = "mock-steam-key";

/**
 * Steam's Web API on the loopback address. Its replies follow the reports of open-source clients,
 * so it shows how we handle them, and not that Steam sends them.
 */
export async function startSteamMock(profiles: MockProfile[] = []): Promise<SteamMock> {
  const app = Fastify({ forceCloseConnections: true });
  const profileOf = (id?: string): MockProfile | undefined =>
    mock.profiles.find(({ steamId }) => steamId === id);

  function answer(path: string, respond: (query: Query) => object): void {
    app.get<{ Querystring: Query }>(`/${path}/`, async ({ query }, reply) => {
      const wrongKey = path.startsWith("ISteamUser") ? 403 : 401;
      const status = mock.failWith ?? (!query.key ? 400 : query.key !== KEY ? wrongKey : null);
      if (status) return reply.status(status).type("text/html").send(`<h1>${status}</h1>`);
      return { response: respond(query) };
    });
  }

  function answerGames(
    method: string,
    countField: string,
    pick: (games: MockGame[], query: Query) => object[],
  ): void {
    answer(`IPlayerService/${method}/v1`, (query) => {
      const profile = profileOf(query.steamid);
      if (!profile || profile.hides) return {};
      const games = pick(profile.games, query);
      return { [countField]: games.length, ...(games.length > 0 && { games }) };
    });
  }

  answer("ISteamUser/ResolveVanityURL/v1", ({ vanityurl }) => {
    const profile = mock.profiles.find(({ name }) => name === vanityurl?.toLowerCase());
    return profile
      ? { success: 1, steamid: profile.steamId }
      : { success: 42, message: "No match" };
  });
  answer("ISteamUser/GetPlayerSummaries/v2", ({ steamids }) => {
    const profile = profileOf(steamids);
    const communityvisibilitystate = profile?.hides === "profile" ? 1 : 3;
    const player = {
      steamid: steamids,
      personaname: profile?.name ?? "Player",
      communityvisibilitystate,
    };
    return { players: profile ? [player] : [] };
  });
  answerGames("GetOwnedGames", "game_count", (games, query) =>
    games
      .filter(({ borrowed }) => !borrowed)
      .filter(({ unvetted }) => !unvetted || query.skip_unvetted_apps === "false")
      .map(({ name, ...game }) => (query.include_appinfo === "1" ? { name, ...game } : game)),
  );
  answerGames("GetRecentlyPlayedGames", "total_count", (games) =>
    games.filter((game) => game.playtime_2weeks),
  );

  const mock: SteamMock = {
    env: { STEAM_API_URL: await app.listen({ host: "127.0.0.1", port: 0 }), STEAM_API_KEY: KEY },
    profiles,
    failWith: null,
    close: () => app.close(),
  };
  return mock;
}
