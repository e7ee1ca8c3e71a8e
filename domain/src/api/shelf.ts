import type { Endpoints } from "./endpoint";

export const shelfEndpoints = {} as const satisfies Endpoints;
