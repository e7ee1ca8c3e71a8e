import fc from "fast-check";
import { expect, test } from "vitest";
import { planImport } from "../importPlan";
import { parseSteamProfile } from "../steamProfile";

const ID = "76561197960265851";

test.each([
  ID,
  ` ${ID}\n`,
  `\u200e${ID}`,
  `https://steamcommunity.com/profiles/${ID}/`,
  `<http://www.steamcommunity.com/profiles/${ID}/games/?tab=all>`,
  `steamcommunity.com/profiles/[U:1:123]`,
  `https://steamcommunity.com/profiles/%5BU%3A1%3A123%5D`,
  "STEAM_0:1:61",
  "steam_1:1:61",
  "[U:1:123]",
  "U:1:123",
])("%j is one profile", (text) => {
  expect(parseSteamProfile(text)).toEqual({ steamId: ID });
});

test.each([
  ["lamp_lighter-9", "lamp_lighter-9"],
  ["https://SteamCommunity.com/id/Lamp/home?l=german", "Lamp"],
  ["/id/lamp", "lamp"],
  ["steamcommunity.com/id/12345", "12345"],
  [`steamcommunity.com/id/${ID}`, ID],
])("%j is a custom name", (text, name) => {
  expect(parseSteamProfile(text)).toEqual({ name });
});

test.each([
  "",
  "two words",
  "lamp&key=1",
  "https://example.com/id/lamp",
  "steamcommunity.com/profiles/lamp",
  "steamcommunity.com/groups/lamp",
  "12345678901234567",
  "STEAM_0:2:61",
  "[U:1:4294967296]",
])("%j is no profile", (text) => {
  expect(parseSteamProfile(text)).toBeNull();
});

test("every notation of an account gives the same 17 digits", () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 2n ** 32n - 1n), (account) => {
      const steamId = String(76561197960265728n + account);
      for (const text of [steamId, `[U:1:${account}]`, `STEAM_0:${account % 2n}:${account / 2n}`]) {
        expect(parseSteamProfile(text)).toEqual({ steamId });
      }
    }),
  );
});

const libraryOf = (minutes) =>
  minutes.map((minutes, appId) => ({ appId, name: "Game", minutes, recent: false }));

test("with nothing recent, the five most played are current", () => {
  const { games, ...summary } = planImport(libraryOf([0, 10, 70, 20, 60, 30, 50]));
  const playing = games.filter(({ status }) => status === "playing");
  expect(playing.map(({ minutes }) => minutes)).toEqual([70, 60, 50, 30, 20]);
  expect(summary).toEqual({ unstarted: 1, playingAre: "mostPlayed" });
});

test("any library fills Currently Playing, and no started game is left out", () => {
  const game = fc.record({ minutes: fc.nat(2), recent: fc.boolean() });
  fc.assert(
    fc.property(fc.array(game, { minLength: 1 }), (rows) => {
      const library = rows.map((row, appId) => ({ ...row, appId, name: "Game" }));
      const { games, unstarted } = planImport(library);
      expect(games.some(({ status }) => status === "playing")).toBe(true);
      expect(games.length + unstarted).toBe(library.length);
      expect(games.map(({ appId }) => appId)).toEqual(
        expect.arrayContaining(library.filter((g) => g.minutes > 0).map(({ appId }) => appId)),
      );
    }),
  );
});
