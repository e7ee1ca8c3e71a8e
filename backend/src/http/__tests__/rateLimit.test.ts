import { afterEach, beforeEach, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { forgetEndedLimits, spend } from "../rateLimit";

const LIMIT = { max: 3, perSeconds: 60 };
let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

test("of many uses at once, exactly the allowed number pass", async () => {
  const uses = await Promise.allSettled(
    Array.from({ length: 10 }, () => spend(server.context, "a", LIMIT)),
  );
  expect(uses.filter(({ status }) => status === "fulfilled")).toHaveLength(3);
  await expect(spend(server.context, "b", LIMIT)).resolves.toBeUndefined();
});

test("a limit ends with its period, and its row is then forgotten", async () => {
  for (let use = 0; use < 3; use++) await spend(server.context, "a", LIMIT);
  await expect(spend(server.context, "a", LIMIT)).rejects.toMatchObject({ status: 429 });
  server.skip(61_000);
  await spend(server.context, "a", LIMIT);
  server.skip(61_000);
  await forgetEndedLimits(server.context);
  expect(await server.context.db.selectFrom("rateLimits").selectAll().execute()).toEqual([]);
});
