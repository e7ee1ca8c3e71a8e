import type { Point } from "@ggr/domain/content/map";
import { between, boundsOf } from "@ggr/domain/map/geometry";
import { type CDPSession, expect, type Page } from "@playwright/test";
import sharp from "sharp";

/** Real touches, sent as a touch screen sends them. Points are in the page. */
export class Fingers {
  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page));
  }

  async send(type: "touchStart" | "touchMove" | "touchEnd", points: Point[] = []): Promise<void> {
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  /** `at` gives every finger's place for each share of the way from 0 to 1. It ends without a flick. */
  async trace(at: (share: number) => Point[], steps = 6): Promise<void> {
    // Sent together, so that a busy machine cannot stretch the start into a long press.
    await Promise.all([this.send("touchStart", at(0)), this.send("touchMove", at(1 / steps))]);
    for (let step = 2; step <= steps; step++) await this.send("touchMove", at(step / steps));
    await new Promise((resolve) => setTimeout(resolve, 150));
    await this.send("touchEnd");
  }

  /** Each finger goes straight from its first point to its second. */
  slide(...ways: [from: Point, to: Point][]): Promise<void> {
    return this.trace((share) => ways.map(([from, to]) => between(from, to, share)));
  }

  /** Two fingers turn clockwise about a point. */
  twist([x, y]: Point, radians: number, radius = 80): Promise<void> {
    return this.trace((share) =>
      [-radius, radius].map((arm) => [
        x + arm * Math.cos(radians * share),
        y + arm * Math.sin(radians * share),
      ]),
    );
  }

  async tap(at: Point, times = 1): Promise<void> {
    const tap = (): Promise<void>[] => [this.send("touchStart", [at]), this.send("touchEnd")];
    await Promise.all(Array.from({ length: times }, tap).flat());
  }
}

/** A patch of one colour. */
export interface Blob {
  /** The middle of its box. */
  at: Point;
  width: number;
  height: number;
  pixels: number;
}

/** What the page shows, one pixel to a point. */
export class Shot {
  private constructor(
    private readonly bytes: Buffer,
    private readonly width: number,
  ) {}

  static async of(page: Page): Promise<Shot> {
    const picture = sharp(await page.screenshot({ scale: "css" })).removeAlpha();
    const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
    return new Shot(data, info.width);
  }

  /** Whether the pixel is close to a `#rrggbb` colour. */
  has(color: string, [x, y]: Point): boolean {
    return this.matches(
      Buffer.from(color.slice(1), "hex"),
      Math.round(y) * this.width + Math.round(x),
    );
  }

  /** The patches of a colour, from the top down. A pin is one patch of its category's colour. */
  blobs(color: string, leastPixels = 60): Blob[] {
    const wanted = Buffer.from(color.slice(1), "hex");
    const seen = new Uint8Array(this.bytes.length / 3);
    const blobs: Blob[] = [];
    for (let first = 0; first < seen.length; first++) {
      if (seen[first] || !this.matches(wanted, first)) continue;
      const patch = [first];
      seen[first] = 1;
      for (const pixel of patch) {
        for (const next of [pixel - 1, pixel + 1, pixel - this.width, pixel + this.width]) {
          if (seen[next] !== 0 || !this.matches(wanted, next)) continue;
          seen[next] = 1;
          patch.push(next);
        }
      }
      if (patch.length >= leastPixels) blobs.push(this.measure(patch));
    }
    return blobs;
  }

  private matches(wanted: Buffer, pixel: number): boolean {
    for (let channel = 0; channel < 3; channel++) {
      if (!(Math.abs(this.bytes[pixel * 3 + channel]! - wanted[channel]!) <= 20)) return false;
    }
    return true;
  }

  private measure(patch: number[]): Blob {
    const { left, top, right, bottom } = boundsOf(
      patch.map((pixel) => [pixel % this.width, Math.floor(pixel / this.width)]),
    );
    const at: Point = [(left + right + 1) / 2, (top + bottom + 1) / 2];
    return { at, width: right - left + 1, height: bottom - top + 1, pixels: patch.length };
  }
}

/** Waits until the page shows `count` pins of a colour that have stopped moving, and gives them. */
export async function pinsOf(page: Page, color: string, count: number): Promise<Blob[]> {
  let last: Blob[] | undefined;
  await expect(async () => {
    const before = last;
    last = (await Shot.of(page)).blobs(color);
    expect(last).toHaveLength(count);
    expect(last).toEqual(before);
  }).toPass({ intervals: [50], timeout: 30_000 });
  return last!;
}
