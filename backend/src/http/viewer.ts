import type { FastifyRequest } from "fastify";

/** The signed-in member behind a request. */
export interface Viewer {
  id: string;
  role: "user" | "staff";
}

/** Null for a token that is not, or is no longer, a sign-in. */
export type FindViewer = (token: string) => Promise<Viewer | null>;

/** Empty when the request carries none. */
export function tokenOf({ headers }: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";
}
