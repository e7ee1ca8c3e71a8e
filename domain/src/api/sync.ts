import type { Endpoints } from "./endpoint";

export const syncEndpoints = {} as const satisfies Endpoints;
