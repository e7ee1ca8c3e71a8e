import { PHOTO_SIDE } from "@ggr/domain/accounts/photos";
import { Refusal } from "../http/refusal";

const MOST_MEGAPIXELS = 50;
const FORMATS = ["jpeg", "png", "webp"];

function unreadable(): never {
  throw new Refusal(415, "not_a_picture", "That file is not a whole JPEG, PNG or WebP picture.");
}

/** Draws the picture afresh, so that nothing but its pixels is kept: no place, device or script. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) unreadable();
  const { default: sharp } = await import("sharp");
  const picture = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  const { format, width, height } = await picture.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new Refusal(413, "too_large", `Choose a picture under ${MOST_MEGAPIXELS} megapixels.`);
  }
  return (
    picture
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
      // Dark lines on a transparent ground would vanish in the dark theme.
      .flatten({ background: "white" })
      .webp({ quality: 82, effort: 2 })
      .toBuffer()
      .catch(unreadable)
  );
}
