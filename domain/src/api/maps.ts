import type { Endpoints } from "./endpoint";

export const mapEndpoints = {} as const satisfies Endpoints;
