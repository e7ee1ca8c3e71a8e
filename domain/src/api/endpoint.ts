import { z } from "zod";

/**
 * - `public`: one answer for everyone; a token is ignored.
 * - `viewer`: open to guests, but the answer may depend on who asks.
 * - `member`, `staff`: 401 without a session, and 403 for a member on a staff route.
 */
export type Access = "public" | "viewer" | "member" | "staff";

/** One route's shape. It gives the server's validation, the app's types and the OpenAPI page. */
export interface Endpoint {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the reply is empty (204) or is sent by the handler, as a file is. */
  response?: z.ZodType;
  /** A public answer that only a publish changes, so that its bytes can be reused until then. */
  catalogue?: true;
  /** Per member, or per address for guests. Writes have a generous one by default. */
  rateLimit?: { max: number; perSeconds: number };
  /** The largest body, where the server's default is too small. */
  bodyBytes?: number;
}

export type Endpoints = Record<
  `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  Endpoint
>;

export const Problem = z.object({ code: z.string(), message: z.string() });
export type Problem = z.infer<typeof Problem>;

export function listOf<Entry extends z.ZodType>(entry: Entry) {
  return z.object({ items: z.array(entry), nextCursor: z.string().optional() });
}

export const SearchText = z.string().max(200);

export const PageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
