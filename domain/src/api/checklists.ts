import type { Endpoints } from "./endpoint";

export const checklistEndpoints = {} as const satisfies Endpoints;
