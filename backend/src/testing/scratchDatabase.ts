import { randomUUID } from "node:crypto";

export interface ScratchDatabase {
  /** Undefined when the tests run on SQLite. */
  url: string | undefined;
  drop(): Promise<void>;
}

/** A database on the PostgreSQL server that `TEST_DATABASE_URL` names: empty, or a copy of another. */
export async function scratchDatabase(template = "template1"): Promise<ScratchDatabase> {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return { url: undefined, drop: async () => {} };
  const { default: pg } = await import("pg");
  const admin = new pg.Client(server);
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await admin.connect();
  await admin.query(`create database ${name} template ${template}`);
  return {
    url: new URL(`/${name}`, server).href,
    async drop() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}
