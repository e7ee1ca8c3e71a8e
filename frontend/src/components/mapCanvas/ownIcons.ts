import type { Category } from "@ggr/domain/content/map";
import { Skia, type SkImage } from "@shopify/react-native-skia";
import { TileCache } from "../../data/maps/tileCache";

/** Each change redraws the whole sprite sheet, so arrivals are gathered for this long. */
const GATHER_MS = 250;

/** Not by the browser, whose pictures can be drawn only on the GPU. */
async function decode(bytes: ArrayBuffer): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));
  if (!image) throw new Error("An icon could not be decoded.");
  return image;
}

/** The pictures that editors gave their categories. */
export class OwnIcons {
  /** Rises when more have arrived. */
  revision = 0;
  private readonly cache: TileCache<SkImage>;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(categories: readonly Category[], onChange: () => void) {
    const urls = [...new Set(categories.flatMap(({ iconUrl }) => iconUrl ?? []))];
    const announce = (): void => {
      this.timer = undefined;
      this.revision++;
      onChange();
    };
    this.cache = new TileCache(urls.length + 1, decode, () => {
      this.timer ??= setTimeout(announce, GATHER_MS);
    });
    this.cache.want(urls);
  }

  of({ iconUrl }: Pick<Category, "iconUrl">): SkImage | undefined {
    return iconUrl ? this.cache.get(iconUrl) : undefined;
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.cache.close();
  }
}
