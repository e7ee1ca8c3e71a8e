import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll } from "vitest";
import type { Context } from "../../context";
import type { GuideFiles } from "../../testing/guideFolder";
import { publishFiles, tryPublishFiles } from "../../testing/publishFiles";
import { startTestServer, type TestServer } from "../../testing/testServer";
import type { PublishOptions } from "../report";

export const GRID = { "maps/m/map.yaml": "bounds: {left: 0, top: 0, right: 1000, bottom: 1000}" };

/** One server for a test file, on which each test publishes games of its own. */
export function usePublisher() {
  let server: TestServer;
  let scratch: string;
  let games = 0;
  beforeAll(async () => {
    server = await startTestServer();
    scratch = await mkdtemp(join(tmpdir(), "guide-publisher-"));
  });
  afterAll(async () => {
    await server.close();
    await rm(scratch, { recursive: true, force: true });
  });

  function newGame() {
    const id = `g${++games}`;
    const { db } = server.context;
    const rows = (table) =>
      db.selectFrom(table).selectAll().where("gameId", "=", id).orderBy("position").execute();
    return {
      id,
      publish: (files: GuideFiles) => publishFiles(server, id, files),
      attempt: (files: GuideFiles, options?: PublishOptions) =>
        tryPublishFiles(server, id, files, options),
      rows,
      records: async (table) => (await rows(table)).map(({ record }) => JSON.parse(record)),
      markers: () =>
        db
          .selectFrom("markers")
          .selectAll()
          .where("mapId", "like", `${id}~%`)
          .orderBy("position")
          .execute(),
    };
  }

  return {
    newGame,
    context: (): Context => server.context,
    scratch: (...path: string[]) => join(scratch, ...path),
    async published(files: GuideFiles) {
      const game = newGame();
      return { ...game, report: await game.publish(files) };
    },
    /** The errors, as "file:line message". */
    async refusal(files: GuideFiles) {
      const { problems } = await newGame().attempt(files);
      return problems
        .filter(({ severity }) => severity === "error")
        .map(({ file, line, message }) => `${file}:${line ?? ""} ${message}`)
        .join("\n");
    },
  };
}
