import type { z } from "zod";
import { accountEndpoints } from "./accounts";
import { achievementEndpoints } from "./achievements";
import { billingEndpoints } from "./billing";
import { checklistEndpoints } from "./checklists";
import { communityEndpoints } from "./community";
import { databaseEndpoints } from "./database";
import { downloadEndpoints } from "./downloads";
import { guideEndpoints } from "./guides";
import { mapEndpoints } from "./maps";
import { pageEndpoints } from "./pages";
import { playthroughEndpoints } from "./playthrough";
import { searchEndpoints } from "./search";
import { shelfEndpoints } from "./shelf";
import { syncEndpoints } from "./sync";
import { systemEndpoints } from "./system";
import { updateEndpoints } from "./updates";

/** Every route of the API, keyed by method and path. The app imports only the types. */
export const endpoints = {
  ...systemEndpoints,
  ...guideEndpoints,
  ...pageEndpoints,
  ...mapEndpoints,
  ...checklistEndpoints,
  ...playthroughEndpoints,
  ...searchEndpoints,
  ...databaseEndpoints,
  ...achievementEndpoints,
  ...updateEndpoints,
  ...accountEndpoints,
  ...communityEndpoints,
  ...shelfEndpoints,
  ...billingEndpoints,
  ...downloadEndpoints,
  ...syncEndpoints,
};

export type Api = typeof endpoints;
export type RouteKey = keyof Api;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<Key extends RouteKey> = Record<ParamNames<Key>, string>;

export type ResponseOf<Key extends RouteKey> = Api[Key] extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** What a caller sends: only the parts that the route has. */
export type InputOf<Key extends RouteKey> = ([ParamNames<Key>] extends [never]
  ? unknown
  : { params: ParamsOf<Key> }) &
  (Api[Key] extends { query: infer Schema } ? { query?: z.input<Schema> } : unknown) &
  (Api[Key] extends { body: infer Schema } ? { body: z.input<Schema> } : unknown);

/** What a handler receives for its query or body, once validated. */
export type Parsed<Key extends RouteKey, Part extends "query" | "body"> =
  Api[Key] extends Record<Part, infer Schema> ? z.output<Schema> : undefined;
