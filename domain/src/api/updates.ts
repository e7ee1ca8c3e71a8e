import type { Endpoints } from "./endpoint";

export const updateEndpoints = {} as const satisfies Endpoints;
