import { availableParallelism } from "node:os";
import pMap from "p-map";
import { contentHash, type MediaStore, publicKey, publicUrl } from "../../media/mediaStore";
import { LIMITS } from "../limits";
import { Fault, type Place, type Problems } from "../problems";
import { LOST_PICTURE } from "../warningKinds";
import { decoding, inspect, NotAPicture, type PictureFiles, type Source } from "./decode";

export interface Picture {
  url: string;
  width: number;
  height: number;
}

/** Media that readers have named and that may not be stored yet. */
export interface MediaJob {
  /** Written last, so that its presence proves the job done. */
  key: string;
  sources: Source[];
  run(media: MediaStore): Promise<void>;
}

export const WIDEST = { cover: 800, other: 1600 };
const TALLEST = 8000;
const PICTURE_LIMITS = { bytes: LIMITS.pictureBytes, pixels: LIMITS.picturePixels };
/** Up to here a picture is an icon or a sprite, whose edges lossy compression would smear. */
const SPRITE_PIXELS = 256 * 256;

/**
 * Names each picture by the hash of its source, so that a guide is checked and compared before
 * anything is encoded, and a picture that is already stored is never encoded again.
 */
export class Pictures {
  private readonly sources = new Map<string, Promise<Source>>();
  private readonly jobs = new Map<string, MediaJob>();

  constructor(
    private readonly files: PictureFiles,
    private readonly problems: Problems,
  ) {}

  /** Warns and returns null when the picture is missing or is not one. */
  async find(
    reference: string,
    bases: string[],
    place: Place | (() => Place),
    widest = WIDEST.other,
  ): Promise<Picture | null> {
    const file = this.files.folder.resolve(reference, bases);
    if (!file) {
      this.problems.warn(
        place,
        `The picture ${this.files.folder.whyMissing(reference, bases)}`,
        LOST_PICTURE,
      );
      return null;
    }
    const isNew = !this.sources.has(file);
    const source = this.sources.get(file) ?? inspect(this.files, file, PICTURE_LIMITS);
    this.sources.set(file, source);
    try {
      return this.plan(await source, widest);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (error instanceof NotAPicture) {
        this.problems.warn(place, `${file} is left out. ${error.message}`, LOST_PICTURE);
      } else if (isNew) this.problems.error(error.place, error.message);
      return null;
    }
  }

  add(job: MediaJob): void {
    this.jobs.set(job.key, job);
  }

  async store(media: MediaStore, progress: (done: number, total: number) => void): Promise<void> {
    const jobs = await this.missingFrom(media);
    let done = 0;
    await inParallel(jobs, async (job) => {
      await this.problems.attempt(() => job.run(media));
      progress(++done, jobs.length);
    });
  }

  /** Decodes what `store` would, and writes nothing. */
  async verify(media: MediaStore): Promise<void> {
    const sources = (await this.missingFrom(media)).flatMap((job) => job.sources);
    await inParallel(sources, (source) =>
      this.problems.attempt(() =>
        decoding(source, source.open().resize(8, 8, { fit: "fill" }).raw().toBuffer()),
      ),
    );
  }

  private async missingFrom(media: MediaStore): Promise<MediaJob[]> {
    const jobs = [...this.jobs.values()];
    const sizes = await inParallel(jobs, ({ key }) => media.size(key));
    return jobs.filter((_, index) => sizes[index] === null);
  }

  private plan(source: Source, widest: number): Picture {
    const scale = Math.min(1, widest / source.width, TALLEST / source.height);
    const width = Math.max(1, Math.round(source.width * scale));
    const height = Math.max(1, Math.round(source.height * scale));
    const url = publicUrl(`${contentHash(`${source.hash} ${width}`)}.webp`);
    const key = publicKey(url);
    const lossless = source.format !== "jpeg" && width * height <= SPRITE_PIXELS;
    this.add({
      key,
      sources: [source],
      async run(media) {
        const resized = source.open(source.isAnimated).resize(width, height, { fit: "fill" });
        const encoded = resized.webp({ quality: 82, effort: 2, lossless }).toBuffer();
        await media.put(key, await decoding(source, encoded));
      },
    });
    return { url, width, height };
  }
}

export function inParallel<Input, Output>(
  inputs: Input[],
  work: (input: Input) => Promise<Output>,
): Promise<Output[]> {
  return pMap(inputs, work, { concurrency: Math.min(4, availableParallelism()) });
}
