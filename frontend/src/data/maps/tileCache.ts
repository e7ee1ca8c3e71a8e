import { LRUCache } from "lru-cache";
import { ApiError, isOffline } from "../api/client";
import { online$ } from "../api/connection";
import { pictureBytes } from "../downloads/pictures";

const AT_ONCE = 6;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const FAILURES_KEPT = 2000;

/** A tile that the map does not have, or that this player may not see, will not come later. */
function isFinal(error: unknown): boolean {
  return error instanceof ApiError && !isOffline(error) && [403, 404].includes(error.status ?? 0);
}

/** Fetches the tiles that the view wants, a few at a time, and keeps the most recently used. */
export class TileCache<Image extends { dispose(): void }> {
  private readonly images: LRUCache<string, Image>;
  private readonly failures = new LRUCache<string, { count: number; retryAt: number }>({
    max: FAILURES_KEPT,
  });
  private readonly loading = new Set<string>();
  private readonly closing = new AbortController();
  private wanted: readonly string[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private readonly stopWatching = online$.onChange(({ value: online }) => {
    if (!online) return;
    this.failures.clear();
    this.fetchMore();
  });

  constructor(
    readonly capacity: number,
    private readonly decode: (bytes: ArrayBuffer) => Promise<Image>,
    private readonly onArrival: () => void,
  ) {
    this.images = new LRUCache({ max: capacity, dispose: (image) => image.dispose() });
  }

  get(url: string): Image | undefined {
    return this.images.get(url);
  }

  /** Replaces the queue. The most needed come first. */
  want(urls: readonly string[]): void {
    // More than fit would push each other out and be fetched without end.
    this.wanted = urls.slice(0, this.capacity);
    this.fetchMore();
  }

  close(): void {
    this.wanted = [];
    this.closing.abort();
    this.stopWatching();
    clearTimeout(this.timer);
    this.images.clear();
  }

  private fetchMore(): void {
    clearTimeout(this.timer);
    let soonest = Infinity;
    for (const url of this.wanted) {
      if (this.images.get(url) || this.loading.has(url)) continue;
      const wait = (this.failures.get(url)?.retryAt ?? 0) - Date.now();
      if (wait > 0) soonest = Math.min(soonest, wait);
      else if (this.loading.size < AT_ONCE) void this.fetch(url);
    }
    if (soonest < Infinity) this.timer = setTimeout(() => this.fetchMore(), soonest);
  }

  private async fetch(url: string): Promise<void> {
    const { signal } = this.closing;
    this.loading.add(url);
    try {
      const image = await this.decode(await pictureBytes(url, signal));
      if (signal.aborted) return image.dispose();
      this.images.set(url, image);
      this.failures.delete(url);
      this.onArrival();
    } catch (error) {
      const count = this.failures.get(url)?.count ?? 0;
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** count);
      const retryAt = isFinal(error) ? Infinity : Date.now() + wait;
      this.failures.set(url, { count: count + 1, retryAt });
    }
    this.loading.delete(url);
    this.fetchMore();
  }
}
