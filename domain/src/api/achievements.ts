import type { Endpoints } from "./endpoint";

export const achievementEndpoints = {} as const satisfies Endpoints;
