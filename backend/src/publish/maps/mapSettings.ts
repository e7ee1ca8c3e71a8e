import { z } from "zod";
import * as field from "../folder/fields";
import type { Settings } from "../folder/yaml";

const { text, title, number } = field;

const Bounds = field
  .group({ left: number, top: number, right: number, bottom: number })
  .refine(
    ({ left, top, right, bottom }) => left !== right && top !== bottom,
    "must have a width and a height.",
  );
export type Bounds = z.output<typeof Bounds>;

const pixels = number.refine(
  (count) => Number.isInteger(count) && count > 0,
  "must be whole pixels.",
);

const picture = {
  image: text.optional(),
  tiles: text.optional(),
  rowsFrom: field.oneOf(["top", "bottom"]).optional(),
  pictureSize: z.tuple([pixels, pixels], "must be [width, height].").optional(),
  bounds: Bounds.optional(),
};

const Step = z.preprocess(
  (step) => (typeof step === "string" ? { marker: step } : step),
  field.group({ marker: text, text: text.default("") }),
);

export const MapFile = field.group({
  name: title.optional(),
  extra: field.flag.default(false),
  ...picture,
  floors: field.list(field.group({ id: text.optional(), name: title.optional(), ...picture })),
  openingFloor: text.optional(),
  regions: field.list(
    field.group({ id: text.optional(), name: title, floor: text.optional(), bounds: Bounds }),
  ),
  categories: field.list(
    field.group({
      id: text.optional(),
      name: title,
      icon: text.optional(),
      color: field.colour.optional(),
      extra: field.flag.default(false),
      group: title.optional(),
      hidden: field.flag.optional(),
      collectible: field.flag.optional(),
      landmark: field.flag.optional(),
      fromZoom: number
        .refine((zoom) => zoom >= 0 && zoom <= 20, "must be from 0 to 20.")
        .optional(),
    }),
  ),
  labels: field.list(
    field.group({
      text: title,
      x: number,
      y: number,
      floor: text.optional(),
      arrowTo: z.tuple([number, number], "must be [x, y].").optional(),
    }),
  ),
  routes: field.list(field.group({ id: text.optional(), name: title, steps: field.list(Step) })),
});

export type MapSettings = Settings<z.output<typeof MapFile>>;
