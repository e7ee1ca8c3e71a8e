import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { appleSigner } from "../../testing/appStoreMock";
import { startPlayMock } from "../../testing/playMock";
import { startTestServer } from "../../testing/testServer";
import { listEntitlements } from "../entitlements";
import { followPlayRefunds } from "../googlePlay";
import { openPlayApi } from "../playApi";

const DAY = 86_400_000;
const folder = mkdtempSync(join(tmpdir(), "guide-stores-"));
const apple = appleSigner(folder, "apple");
const unmarked = [
  appleSigner(folder, "leaf", { leaf: false, authority: true }),
  appleSigner(folder, "authority", { leaf: true, authority: false }),
];
let server, play, member, id;

beforeAll(async () => {
  play = await startPlayMock(folder);
  const APP_STORE_ROOT_CERTS = [apple, ...unmarked].map(({ rootFile }) => rootFile).join(",");
  server = await startTestServer({
    demo: true,
    env: { ...play.env, APP_STORE_BUNDLE_ID: "app.test", APP_STORE_ROOT_CERTS },
  });
});
beforeEach(async () => {
  member = await server.addMember();
  id = randomUUID();
});
afterAll(async () => {
  await Promise.all([server.close(), play.close()]);
  rmSync(folder, { recursive: true });
});

const now = () => server.context.now().getTime();
const send = (store, productId, proof, as = member) =>
  server.call("POST /api/receipts", { body: { store, productId, proof } }, as);
const held = async (as = member) => (await server.call("GET /api/entitlements", {}, as)).body.items;
const active = async (as = member) =>
  (await held(as)).filter((one) => one.active).map(({ kind }) => kind);

describe("local receipts", () => {
  test("a Map Pass is for its game, and Ad Free removes the ads", async () => {
    const ads = async () => (await server.call("GET /api/ads", {}, member)).body.items.length;
    await send("local", "mappass.cold.berth", id);
    expect(await held()).toMatchObject([{ kind: "mappass", gameId: "cold-berth", period: "life" }]);
    expect(await ads()).toBe(1);
    await send("local", "adfree.year", randomUUID());
    expect(await ads()).toBe(0);
  });

  test("sending one again does not extend it", async () => {
    await send("local", "premium.month", id);
    server.skip(31 * DAY);
    await send("local", "legend", id);
    expect(await held()).toMatchObject([{ kind: "premium", active: false, renewsAt: null }]);
  });

  test("one serves one account, until that account is deleted", async () => {
    const other = await server.addMember();
    await send("local", "legend", id);
    expect((await send("local", "legend", id, other)).body.code).toBe("receipt_taken");
    await server.call("DELETE /api/me", { body: { confirm: "DELETE" } }, member);
    await send("local", "legend", id, other);
    expect(await active(other)).toEqual(["legend"]);
  });

  test("they count only in a demo", async () => {
    await send("local", "legend", id);
    expect(await listEntitlements({ ...server.context, demo: false }, member.id)).toEqual([]);
  });
});

describe("the App Store", () => {
  const transaction = (fields = {}) => ({
    bundleId: "app.test",
    environment: "Production",
    productId: "premium.month",
    originalTransactionId: id,
    purchaseDate: 1000,
    signedDate: now() + 1000,
    expiresDate: now() + 30 * DAY,
    ...fields,
  });
  const buy = async (fields, signer = apple) =>
    send("apple", "", await signer.sign(transaction(fields)));
  async function notify(fields, renewal = { autoRenewStatus: 1 }, signedDate = now() + 1000) {
    const data = {
      signedTransactionInfo: await apple.sign(transaction(fields)),
      signedRenewalInfo: await apple.sign({ signedDate, ...renewal }),
    };
    const signedPayload = await apple.sign({ signedDate, data });
    expect(
      (await server.call("POST /api/stores/apple/notifications", { body: { signedPayload } }))
        .status,
    ).toBe(204);
  }

  test("follows a subscription through renewal, cancelling and expiry", async () => {
    await buy({});
    server.skip(31 * DAY);
    expect(await active()).toEqual([]);
    await notify({ purchaseDate: 2000 });
    expect(await held()).toMatchObject([{ active: true, renewsAt: expect.any(String) }]);
    server.skip(DAY);
    await notify({ purchaseDate: 2000 }, { autoRenewStatus: 0 });
    await notify({ purchaseDate: 1000, revocationDate: now() });
    expect(await held()).toMatchObject([{ active: true, renewsAt: null }]);
    server.skip(31 * DAY);
    expect(await active()).toEqual([]);
  });

  test("grace keeps a subscription whose payment failed", async () => {
    await notify(
      { expiresDate: now() - DAY },
      { autoRenewStatus: 1, gracePeriodExpiresDate: now() + DAY },
    );
    await buy({ expiresDate: now() - DAY });
    expect(await active()).toEqual(["premium"]);
  });

  test("an old receipt or a late notice cannot undo a refund, but its reversal can", async () => {
    const legend = { productId: "legend", expiresDate: undefined };
    await notify({ ...legend, revocationDate: now() }, undefined, now() + 5000);
    await buy(legend);
    await notify(legend);
    expect(await active()).toEqual([]);
    await notify(legend, undefined, now() + 9000);
    expect(await active()).toEqual(["legend"]);
  });

  test("a refund ends a lifetime purchase that was restored later, for good", async () => {
    const legend = { productId: "legend", expiresDate: undefined, originalPurchaseDate: 1000 };
    await buy({ ...legend, purchaseDate: 5000 });
    await notify({ ...legend, revocationDate: now() });
    await buy({ ...legend, purchaseDate: 9000 });
    expect(await active()).toEqual([]);
  });

  test.each([
    ["legend", undefined, "PURCHASE"],
    ["premium.year", 300, "RENEWAL"],
  ])("a sandbox %s lasts a day, whatever is sent later", async (productId, days, later) => {
    const made = { environment: "Sandbox", productId, originalPurchaseDate: now() };
    const sent = () => ({ ...made, purchaseDate: now(), expiresDate: days && now() + days * DAY });
    await buy({ ...sent(), transactionReason: "PURCHASE" });
    expect(await held()).toMatchObject([{ active: true, renewsAt: null }]);
    server.skip(1.1 * DAY);
    await buy({ ...sent(), transactionReason: later });
    await notify({ ...sent(), transactionReason: later });
    expect(await active()).toEqual([]);
  });

  test("a sandbox purchase that was stored for life ends when it is seen again", async () => {
    const legend = { productId: "legend", expiresDate: undefined };
    await buy(legend);
    await buy({ ...legend, environment: "Sandbox" });
    expect(await active()).toEqual([]);
  });

  test("refuses what Apple did not sign for this app and this account", async () => {
    const [header, , signature] = (await apple.sign(transaction())).split(".");
    const altered = Buffer.from(JSON.stringify(transaction({ productId: "legend" }))).toString(
      "base64url",
    );
    const replies = [
      await send("apple", "", [header, altered, signature].join(".")),
      await buy({}, appleSigner(folder, "stranger")),
      await buy({}, unmarked[0]),
      await buy({}, unmarked[1]),
      await buy({ signedDate: now() + 5000 * DAY }),
      await buy({ bundleId: "another.app" }),
      await buy({ environment: "Xcode" }),
      await buy({ productId: "coins" }),
    ];
    expect(new Set(replies.map(({ body }) => body.code))).toEqual(new Set(["bad_receipt"]));
    expect((await buy({ appAccountToken: (await server.addMember()).id })).status).toBe(409);
    expect(await held()).toEqual([]);
  });
});

describe("Google Play", () => {
  function subscription(token, state, days, fields = {}) {
    const item = {
      productId: "premium.year",
      expiryTime: new Date(now() + days * DAY).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: state !== "CANCELED" },
    };
    play.replies.set(`subscriptionsv2/tokens/${token}`, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [item],
      ...fields,
    });
  }

  test.each([
    ["ACTIVE", true],
    ["IN_GRACE_PERIOD", true],
    ["CANCELED", true],
    ["PENDING", false],
    ["PAUSED", false],
    ["ON_HOLD", false],
    ["EXPIRED", false],
  ])("%s grants: %s", async (state, grants) => {
    subscription(id, state, 5, { acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING" });
    await send("google", "adfree.month", id);
    expect(await active()).toEqual(grants ? ["premium"] : []);
    expect(play.acknowledged.includes(`subscriptions/premium.year/tokens/${id}:acknowledge`)).toBe(
      grants,
    );
  });

  test("a renewal is fetched when the period ends, and an outage ends nothing early", async () => {
    subscription(id, "ACTIVE", 0.1);
    await send("google", "premium.year", id);
    server.skip(0.2 * DAY);
    subscription(id, "ACTIVE", 365);
    expect(await active()).toEqual(["premium"]);

    server.skip(2 * DAY);
    play.down = true;
    expect(await active()).toEqual(["premium"]);
    expect((await send("google", "premium.year", id)).body.code).toBe("store_unavailable");
    play.down = false;
  });

  test("a licence tester's purchases last a day, and a promo code's for good", async () => {
    const bought = { purchaseState: 0, acknowledgementState: 1, purchaseTimeMillis: `${now()}` };
    play.replies.set(`products/legend/tokens/${id}`, { ...bought, purchaseType: 0 });
    play.replies.set(`products/mappass.a/tokens/${id}-2`, { ...bought, purchaseType: 1 });
    const startTime = new Date(now()).toISOString();
    subscription(`${id}-3`, "ACTIVE", 300, { testPurchase: {}, startTime });
    async function restore() {
      await send("google", "legend", id);
      await send("google", "mappass.a", `${id}-2`);
      await send("google", "premium.year", `${id}-3`);
      return active();
    }
    expect(await restore()).toEqual(["legend", "mappass", "premium"]);
    server.skip(1.1 * DAY);
    expect(await restore()).toEqual(["mappass"]);
  });

  test.each([1, -1])("a deferred change gives each plan in its time, in order %i", async (way) => {
    const inDays = (days) => new Date(now() + days * DAY).toISOString();
    const old = { productId: "premium.year", expiryTime: inDays(3) };
    const next = { productId: "adfree.month", autoRenewingPlan: { autoRenewEnabled: true } };
    const list = (...items) =>
      subscription(id, "ACTIVE", 0, { lineItems: way > 0 ? items : items.reverse() });
    list({ ...old, deferredItemReplacement: { productId: next.productId } }, next);
    await send("google", next.productId, id);
    expect(await active()).toEqual(["premium"]);
    server.skip(3.1 * DAY);
    list(old, { ...next, expiryTime: inDays(30) });
    expect(await active()).toEqual(["adfree"]);
  });

  test("pending purchases count within minutes of being paid", async () => {
    const legend = (purchaseState) =>
      play.replies.set(`products/legend/tokens/${id}`, { purchaseState, acknowledgementState: 0 });
    legend(2);
    subscription(`${id}-2`, "PENDING", 0, { lineItems: [{ productId: "premium.year" }] });
    await send("google", "legend", id);
    await send("google", "premium.year", `${id}-2`);
    expect(await active()).toEqual([]);
    legend(0);
    subscription(`${id}-2`, "ACTIVE", 365);
    server.skip(120_000);
    expect(await active()).toEqual(["legend", "premium"]);
  });

  test("a token that has expired, or that Google has forgotten, is asked about no more", async () => {
    for (const token of [id, `${id}-2`]) {
      subscription(token, "ACTIVE", 1);
      await send("google", "premium.year", token);
    }
    server.skip(2 * DAY);
    subscription(id, "EXPIRED", -1);
    play.replies.delete(`subscriptionsv2/tokens/${id}-2`);
    await held();
    play.asked.length = 0;
    server.skip(2 * DAY);
    expect([await active(), play.asked]).toEqual([[], []]);
  });

  test("a replaced token stops granting, even to another account", async () => {
    const other = await server.addMember();
    subscription(`${id}-old`, "ACTIVE", 30);
    subscription(id, "ACTIVE", 30, { linkedPurchaseToken: `${id}-old` });
    await send("google", "premium.year", id);
    await send("google", "premium.year", `${id}-old`, other);
    expect([await active(), await active(other)]).toEqual([["premium"], []]);
  });

  test("a one-time purchase is acknowledged, and ends when it is refunded", async () => {
    expect((await send("google", "legend", id)).body.code).toBe("bad_receipt");
    play.replies.set(`products/legend/tokens/${id}`, { purchaseState: 0, acknowledgementState: 0 });
    await send("google", "legend", id);
    expect(play.acknowledged).toContain(`products/legend/tokens/${id}:acknowledge`);
    expect(await active()).toEqual(["legend"]);

    play.replies.set("voidedpurchases", { voidedPurchases: [{ purchaseToken: id }] });
    await followPlayRefunds(server.context, openPlayApi(play.env));
    await send("google", "legend", id);
    expect(await active()).toEqual([]);
  });
});
