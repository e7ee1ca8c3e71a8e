import type { Endpoints } from "./endpoint";

export const downloadEndpoints = {} as const satisfies Endpoints;
