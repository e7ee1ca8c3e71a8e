import { z } from "zod";
import { Guide } from "../content/guide";
import { parseSteamProfile } from "../shelf/steamProfile";
import { type Endpoints, listOf } from "./endpoint";
import { browsePageOf, GuideQuery } from "./guides";

export const ShelfStatus = z.enum(["playing", "played"]);
export type ShelfStatus = z.infer<typeof ShelfStatus>;

export const ShelfGame = z.object({
  /** The game's id, or `steam:<app id>` for one outside the catalogue. */
  id: z.string(),
  /** Null outside the catalogue. */
  gameId: z.string().nullable(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  status: ShelfStatus,
  source: z.enum(["manual", "import"]),
});
export type ShelfGame = z.infer<typeof ShelfGame>;

export const Shelf = listOf(ShelfGame).extend({
  /** The SteamID64 of the last import. */
  pcStoreId: z.string().nullable(),
  /** Present while there is an import to undo. */
  canUndoImport: z.literal(true).optional(),
});
export type Shelf = z.infer<typeof Shelf>;

export const ImportInput = z.object({
  profile: z
    .string()
    .refine(
      (text) => parseSteamProfile(text) !== null,
      "Enter your Steam profile's address, custom name, friend code or 17-digit ID.",
    ),
});
export type ImportInput = z.infer<typeof ImportInput>;

export const ImportResult = z.object({
  /** Whose library it is: the SteamID64, and the name that the profile shows. */
  steamId: z.string(),
  owner: z.string(),
  /** How many games are new on each shelf. */
  added: z.object({ playing: z.int(), played: z.int() }),
  /** The titles of games from an earlier import that change to each shelf. */
  moved: z.object({ playing: z.array(z.string()), played: z.array(z.string()) }),
  /** How many were left out because they have never been started. */
  unstarted: z.int(),
  /** Which games counted as being played now. */
  playingAre: z.enum(["recent", "mostPlayed", "all"]),
});
export type ImportResult = z.infer<typeof ImportResult>;

export const shelfEndpoints = {
  "GET /api/games": {
    summary: "Every game, with pages or without, searched by title and publisher",
    access: "public",
    catalogue: true,
    query: GuideQuery,
    response: browsePageOf(Guide),
  },
  "GET /api/shelf": {
    summary: "The member's games: those in the catalogue first, then by title",
    access: "member",
    response: Shelf,
  },
  "PUT /api/shelf/:id": {
    summary: "Adds a game, or moves it to the other shelf",
    access: "member",
    body: z.object({ status: ShelfStatus }),
  },
  "DELETE /api/shelf/:id": {
    summary: "Removes a game. An import will not bring it back",
    access: "member",
  },
  "POST /api/shelf/:id/undo": {
    summary: "Takes back the last add, move or removal of a game, as if it had not been made",
    access: "member",
  },
  "POST /api/shelf/preview-import": {
    summary: "Whose library a Steam profile is, and what importing it would do. Changes nothing",
    access: "member",
    rateLimit: { max: 20, perSeconds: 3600 },
    body: ImportInput,
    response: ImportResult,
  },
  "POST /api/shelf/undo-import": {
    summary: "Takes back the last import, but for games that the member has moved since",
    access: "member",
  },
  "POST /api/shelf/import": {
    summary: "Imports a public Steam profile's games",
    access: "member",
    rateLimit: { max: 20, perSeconds: 3600 },
    body: ImportInput,
    response: ImportResult,
  },
} as const satisfies Endpoints;
