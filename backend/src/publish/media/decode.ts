import type { Sharp } from "sharp";
import { contentHash } from "../../media/mediaStore";
import { isNoRoom } from "../../noRoom";
import type { GuideFolder } from "../folder/guideFolder";
import { countInWords, LIMITS } from "../limits";
import { keyOf, type ParsedFiles } from "../parsedFiles";
import { Fault } from "../problems";
import { sharp } from "./sharp";

export interface PictureLimits {
  bytes: number;
  pixels: number;
}

/** A picture whose header has been read. */
export interface Source {
  file: string;
  hash: string;
  format: string;
  width: number;
  height: number;
  isAnimated: boolean;
  open(animated?: boolean): Sharp;
}

/** A file that is not a picture at all, as opposed to one past a limit. */
export class NotAPicture extends Fault {}

const FORMATS = new Set(["png", "jpeg", "webp", "gif", "svg", "heif", "tiff"]);
const HEIC = "It is a HEIC photo, which cannot be decoded. Export it as JPEG or PNG.";
/** How files that editors take for pictures begin. */
const LOOKALIKES: [start: RegExp, cause: string][] = [
  [/^$/, "The file is empty."],
  [/^.{4}ftyp(hei|hev|mif1|msf1)/s, HEIC],
  [/^version https:\/\/git-lfs/, 'It is a Git LFS pointer. Run "git lfs pull" to get the picture.'],
  [/^\s*<(!doctype html|html)/i, "It is a web page that was saved under a picture's name."],
  [/^(.PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP)/s, "The picture is damaged. Export it again."],
];

/** Where pictures are read from, and where their headers are kept. */
export interface PictureFiles {
  folder: GuideFolder;
  parsed: ParsedFiles;
}

type Header = Pick<Source, "hash" | "format" | "width" | "height"> & { frames: number };

export async function inspect(
  { folder, parsed }: PictureFiles,
  file: string,
  limits: PictureLimits,
): Promise<Source> {
  const key = keyOf("picture", folder.hashOf(file, limits.bytes));
  const { frames, ...header } = await parsed.keep(key, () => readHeader(folder, file, limits));
  const { width, height } = header;
  if (width * height * frames > limits.pixels) {
    const size = `${width} x ${height} pixels${frames > 1 ? ` in ${frames} frames` : ""}`;
    throw new Fault({ file }, `It has ${size}; the limit is ${countInWords(limits.pixels)}.`);
  }
  return { file, ...header, isAnimated: frames > 1, open: reopener(folder, file, limits) };
}

/** The decoder gets bytes and never a path, so an SVG has nothing to resolve other files from. */
async function readHeader(
  folder: GuideFolder,
  file: string,
  limits: PictureLimits,
): Promise<Header> {
  const bytes = folder.bytes(file, limits.bytes);
  const header = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(() => undefined);
  if (!header || !FORMATS.has(header.format)) {
    throw new NotAPicture({ file }, whyUnreadable(bytes));
  }
  // The decoder reads the header of a HEIC photo, but has no codec for its pixels.
  if (header.compression === "hevc") throw new NotAPicture({ file }, HEIC);
  return {
    // An SVG is text, and other line ends do not make it another picture.
    hash:
      header.format === "svg"
        ? contentHash(bytes.toString("latin1").replaceAll("\r\n", "\n"))
        : folder.hashOf(file),
    format: header.format,
    ...header.autoOrient,
    frames: header.delay ? (header.pages ?? 1) : 1,
  };
}

function whyUnreadable(bytes: Buffer): string {
  const start = bytes.toString("latin1", 0, 64);
  const [, cause] = LOOKALIKES.find(([pattern]) => pattern.test(start)) ?? [];
  return cause ?? "It is not a PNG, JPEG, WebP, GIF, AVIF, TIFF or SVG picture.";
}

/** Reads the file anew, so that a guide's pictures are never all in memory. */
function reopener(folder: GuideFolder, file: string, limits: PictureLimits): Source["open"] {
  return (animated = false) =>
    sharp(folder.bytes(file, limits.bytes), {
      animated,
      autoOrient: true,
      failOn: "error",
      limitInputPixels: limits.pixels,
    }).timeout({ seconds: LIMITS.pictureSeconds });
}

/** Red, green, blue and opacity, row by row. */
export function pixelsOf(source: Source): Promise<Buffer> {
  return decoding(source, source.open().toColourspace("srgb").ensureAlpha().raw().toBuffer());
}

/** Turns a decoder's failure into an error about the editor's file. */
export function decoding<Result>({ file }: Source, work: Promise<Result>): Promise<Result> {
  return work.catch((error: unknown) => {
    if (isNoRoom(error)) throw error;
    const [cause] = (error as Error).message.split("\n");
    throw new Fault({ file }, `The picture cannot be decoded: ${cause}`);
  });
}
