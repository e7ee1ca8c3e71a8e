import { resolve } from "node:path";
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

/** A mistake that the operator can mend. The command line prints it without a stack. */
export class OperatorError extends Error {}

/** Reads one feature's settings. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, v]) => v)));
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(`A setting is wrong. ${causes.join("; ")}`);
}

export const ServerSettings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default("./data")
    .transform((path) => resolve(path)),
  DATABASE_URL: z.string().optional(),
  /** How many proxies stand in front. Their forwarded addresses are believed; no others are. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});
export type ServerSettings = z.output<typeof ServerSettings>;
