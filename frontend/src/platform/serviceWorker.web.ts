// The website's service worker. It is built by itself: see scripts/website/buildServiceWorker.ts.

/** Addresses that hold a hash of their contents, so a stored one never goes stale. */
declare const RELEASE: {
  /** What the page loads before its first screen. */
  shell: string[];
  /** Every screen and font. */
  reading: string[];
  /** Those, and the map's engine. */
  all: string[];
  id: string;
};

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
  addRoutes?(routes: object[]): Promise<void>;
  request: Request;
  preloadResponse?: Promise<Response | undefined>;
  respondWith(response: Promise<Response>): void;
  data: Needed;
  ports: MessagePort[];
}

declare const self: {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
  registration: ServiceWorkerRegistration;
};

const PAGE = `/stored-page-${RELEASE.id}`;
/** Stored once a download needs that list of files: from then on, a release installs all of it. */
const WHOLE = { reading: "/stored-whole", all: "/stored-whole-with-maps" };
type Needed = keyof typeof WHOLE;
const NEVER_STORED = ["/api/", "/media/"];
/** On a connection this slow, the stored page is used. */
const PATIENCE_MS = 4000;
const ANY_ENCODING = { ignoreVary: true };

const openCache = (): Promise<Cache> => caches.open("app-v1");

async function keep(addresses: string[], init?: RequestInit): Promise<void> {
  const cache = await openCache();
  await Promise.all(
    addresses.map(async (address) => {
      if (!(await cache.match(address, ANY_ENCODING))) await cache.add(new Request(address, init));
    }),
  );
}

async function install(): Promise<void> {
  const cache = await openCache();
  const page = await fetch("/index.html");
  const html = await page.clone().text();
  if (!RELEASE.shell.every((address) => html.includes(address))) {
    throw new Error("The server has moved on to another release.");
  }
  await keep(RELEASE.shell);
  for (const needed of ["reading", "all"] as const) {
    if (await cache.match(WHOLE[needed])) await keep(RELEASE[needed]);
  }
  // What the browser has already fetched costs nothing to keep.
  await Promise.allSettled(
    RELEASE.all.map((address) => keep([address], { cache: "only-if-cached", mode: "same-origin" })),
  );
  await cache.put(PAGE, page);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  await Promise.all([self.clients.claim(), self.registration.navigationPreload?.enable()]);
  const cache = await openCache();
  const current = new Set([...RELEASE.all, PAGE, ...Object.values(WHOLE)]);
  for (const request of await cache.keys()) {
    if (!current.has(new URL(request.url).pathname)) await cache.delete(request, ANY_ENCODING);
  }
}

async function stored(address: string): Promise<Response | undefined> {
  return caches.match(address, ANY_ENCODING).catch(() => undefined);
}

/** The server's page whenever it answers, so that nobody online stays on an old release. */
async function page(event: WorkerEvent, address: string): Promise<Response> {
  const asked = (async () => (await event.preloadResponse) ?? fetch(event.request))();
  if (NEVER_STORED.some((start) => address.startsWith(start))) return asked;
  const answer = await Promise.race([
    asked.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return answer && answer.status < 500 ? answer : ((await stored(PAGE)) ?? asked);
}

async function file(event: WorkerEvent, address: string): Promise<Response> {
  const kept = await stored(address);
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.ok) {
    const copy = response.clone();
    event.waitUntil(openCache().then((cache) => cache.put(address, copy)));
  }
  return response;
}

async function keepWhole(needed: Needed): Promise<void> {
  await keep(RELEASE[needed]);
  await (await openCache()).put(WHOLE[needed], new Response());
}

self.addEventListener("install", (event) => {
  // Where the browser can, these skip the worker instead of waiting for it to wake.
  const direct = NEVER_STORED.map((start) => ({
    condition: { urlPattern: `${start}*` },
    source: "network",
  }));
  event.addRoutes?.(direct).catch(() => {});
  event.waitUntil(install());
});

self.addEventListener("activate", (event) => event.waitUntil(activate()));

self.addEventListener("fetch", (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== "GET" || origin !== location.origin) return;
  if (RELEASE.all.includes(pathname)) event.respondWith(file(event, pathname));
  else if (mode === "navigate") event.respondWith(page(event, pathname));
});

self.addEventListener("message", (event) => {
  const reply = (error: unknown): void => event.ports[0]?.postMessage(error);
  event.waitUntil(keepWhole(event.data).then(reply, reply));
});

export {};
