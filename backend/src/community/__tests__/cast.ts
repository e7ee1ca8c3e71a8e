import { afterEach, beforeEach } from "vitest";
import type { Environment } from "../../settings";
import { type Member, publishFiles, startTestServer, type TestServer } from "../../testing";
import { COMMUNITY_GUIDE } from "../../testing/communityGuide";

export const PAGE = { id: "game~gate" };
export const MAP = { id: "game~vale" };
export const SPOT = { floorId: "main", x: 0.25, y: 0.75 };

interface Cast {
  server: TestServer;
  owner: Member;
  other: Member;
  staff: Member;
  /** What a guest, the owner, another member and staff get, in that order. */
  eachRole<Result>(ask: (as?: Member) => Promise<Result>): Promise<Result[]>;
}

/** For each test in the file: a server with one guide, and one player of each kind. */
export function withCast(env?: () => Environment): Cast {
  const cast = {
    async eachRole(ask) {
      return [await ask(), await ask(cast.owner), await ask(cast.other), await ask(cast.staff)];
    },
  } as Cast;
  beforeEach(async () => {
    const server = (cast.server = await startTestServer({ env: env?.() }));
    await publishFiles(server, "game", COMMUNITY_GUIDE);
    cast.owner = await server.addMember();
    cast.other = await server.addMember();
    cast.staff = await server.addMember("staff");
  });
  afterEach(() => cast.server.close());
  return cast;
}
