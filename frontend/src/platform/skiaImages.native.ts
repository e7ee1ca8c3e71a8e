import {
  FontWeight,
  PaintStyle,
  Skia,
  type SkImage,
  type SkParagraph,
  type SkTypefaceFontProvider,
  StrokeJoin,
} from "@shopify/react-native-skia";
import { MAP_TYPE } from "../theme/mapInk";
import { rasterImage } from "./rasterImage";
import type { Lettering } from "./skiaTypes";

let fonts: SkTypefaceFontProvider | undefined;

function fontProvider(): SkTypefaceFontProvider {
  return (fonts ??= Skia.TypefaceFontProvider.Make());
}

export async function addTypeface(uri: string): Promise<void> {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(uri));
  if (typeface) fontProvider().registerFont(typeface, MAP_TYPE.family);
}

/** Draws it once here, because Skia would otherwise decode it on the UI thread, in mid-gesture. */
export async function decodeImage(bytes: ArrayBuffer): Promise<SkImage> {
  const encoded = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));
  if (!encoded) throw new Error("A picture could not be decoded.");
  const image = rasterImage(encoded.width(), encoded.height(), (canvas) =>
    canvas.drawImage(encoded, 0, 0),
  );
  encoded.dispose();
  return image;
}

/** A paragraph, unlike plain text, takes missing glyphs from the system's fonts. */
function paragraphOf(text: string, look: Lettering, layer: "halo" | "color"): SkParagraph {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(look[layer]));
  if (layer === "halo") {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(look.haloWidth * 2);
  }
  const fontStyle = { weight: FontWeight.Bold };
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: "…" }, fontProvider())
    .pushStyle({ fontFamilies: [MAP_TYPE.family], fontSize: look.size, fontStyle }, paint)
    .addText(text)
    .build();
  paragraph.layout(look.widest);
  return paragraph;
}

export function textImage(text: string, look: Lettering): SkImage {
  const edge = look.haloWidth;
  const letters = paragraphOf(text, look, "color");
  const width = Math.max(0, letters.getLongestLine()) + 2 * edge;
  return rasterImage(width, letters.getHeight() + 2 * edge, (canvas) => {
    if (edge > 0) paragraphOf(text, look, "halo").paint(canvas, edge, edge);
    letters.paint(canvas, edge, edge);
  });
}
