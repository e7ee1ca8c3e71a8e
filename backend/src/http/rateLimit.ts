import type { Endpoint } from "@ggr/domain/api/endpoint";
import type { Context } from "../context";
import { contentHash } from "../media/mediaStore";
import { Refusal } from "./refusal";

export type RateLimit = NonNullable<Endpoint["rateLimit"]>;

/**
 * Counts one use of `name`, and refuses with 429 past the limit. The count is in the database,
 * so it holds across processes; the name is hashed, as it may hold an address.
 */
export async function spend({ db, now }: Context, name: string, limit: RateLimit): Promise<void> {
  const time = now().getTime();
  const fresh = { used: 1, endsAt: time + limit.perSeconds * 1000 };
  const { used, endsAt } = await db
    .insertInto("rateLimits")
    .values({ key: contentHash(name), ...fresh })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((row) => {
        const running = row.case().when("rateLimits.endsAt", ">", time);
        return {
          used: running
            .then(row("rateLimits.used", "+", 1))
            .else(row.ref("excluded.used"))
            .end(),
          endsAt: running.then(row.ref("rateLimits.endsAt")).else(row.ref("excluded.endsAt")).end(),
        };
      }),
    )
    .returning(["used", "endsAt"])
    .executeTakeFirstOrThrow();
  if (used <= limit.max) return;
  const minutes = Math.ceil((endsAt - time) / 60_000);
  throw new Refusal(429, "rate_limited", `Too many tries. Wait ${minutes} min and try again.`);
}

export async function forgetEndedLimits({ db, now }: Context): Promise<void> {
  await db.deleteFrom("rateLimits").where("endsAt", "<", now().getTime()).execute();
}
