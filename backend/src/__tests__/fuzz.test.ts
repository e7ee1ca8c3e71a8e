import { endpoints } from "@ggr/domain/api/index";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { grant } from "../testing/grant";
import { addOwner, publishScene, SCENE } from "../testing/scene";
import { startTestServer, type TestServer } from "../testing/testServer";

let server: TestServer;
let realNames;
beforeAll(async () => {
  server = await startTestServer();
  const { spot, ...ids } = SCENE;
  const published = await publishScene(server);
  const { owner, ...things } = await addOwner(server);
  realNames = [
    ...Object.values({ ...ids, ...published, ...things }),
    owner.id,
    spot.floorId,
    "chest",
  ];
});
afterAll(() => server.close());

const AWKWARD = [
  "",
  " ",
  "\0",
  "%",
  "_",
  "'; drop table users; --",
  "../../x",
  "__proto__",
  "constructor",
  "~",
  "-1",
  "0",
  "1e400",
  "9".repeat(30),
  "x".repeat(900),
];
const text = () =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...realNames) },
    fc.constantFrom(...AWKWARD),
    fc.string({ unit: "binary" }),
    // A cursor is usually encoded JSON.
    fc
      .json({ maxDepth: 1 })
      .chain((json) => fc.constantFrom(json, Buffer.from(json).toString("base64url"))),
  );

/** Values of about the right shape, so that most get past validation and reach the handler. */
function like(schema) {
  if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(like));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [name, like(field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === "array") return fc.array(like(schema.items), { maxLength: 3 });
  if (schema.type === "string") return text();
  if (schema.type === "number" || schema.type === "integer")
    return fc.oneof(fc.nat(10), fc.double({ min: 0, max: 1 }), fc.double(), fc.maxSafeInteger());
  return schema.type === "boolean"
    ? fc.boolean()
    : fc.oneof(fc.constant(true), fc.jsonValue({ maxDepth: 2 }));
}

const inputLike = (schema) =>
  schema
    ? like(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }))
    : fc.constant(undefined);

test.each(Object.entries(endpoints))("%s never fails on its input", async (route, endpoint) => {
  const member = await server.addMember("staff");
  await grant(server.context, member.id, "legend");
  realNames.push(member.id);
  const names = [...route.matchAll(/:(\w+)/g)].map(([, name]) => [name, text()]);
  const input = fc.record({
    params: fc.record(Object.fromEntries(names)),
    query: inputLike(endpoint.query),
    body: endpoint.body
      ? fc.oneof({ weight: 5, arbitrary: inputLike(endpoint.body) }, fc.jsonValue())
      : fc.constant(undefined),
  });
  await fc.assert(
    fc.asyncProperty(input, async (sent) => {
      const { status, body } = await server.call(route, sent, member);
      expect(status).not.toBe(500);
      if (status >= 400) expect(Object.keys(body)).toEqual(["code", "message"]);
    }),
    { numRuns: names.length > 0 || endpoint.query || endpoint.body ? 60 : 1 },
  );
  realNames.pop();
});

test.each([
  ["broken JSON", "{", 400],
  ["deep nesting", `{"bio":${"[".repeat(200_000)}${"]".repeat(200_000)}}`, 400],
  ["a lone surrogate", '{"bio":"\\ud800"}', 204],
  ["many backslashes", JSON.stringify({ bio: "\\".repeat(400_000) }), 400],
  ["a body past the limit", JSON.stringify({ bio: "x".repeat(2 ** 20) }), 413],
])("%s gets a clear answer", async (_name, payload, status) => {
  const headers = {
    authorization: `Bearer ${(await server.addMember()).token}`,
    "content-type": "application/json",
  };
  expect(
    (await server.app.inject({ method: "PATCH", url: "/api/me", headers, payload })).statusCode,
  ).toBe(status);
});
