import type { Endpoints } from "./endpoint";

export const databaseEndpoints = {} as const satisfies Endpoints;
