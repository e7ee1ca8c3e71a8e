import { z } from "zod";
import type { Build } from "./build";
import { ColumnSettings } from "./folder/columnNames";
import * as field from "./folder/fields";
import { readYaml, type Settings } from "./folder/yaml";
import { LIMITS } from "./limits";
import { isSafeName, safeName } from "./names";
import { Fault } from "./problems";

const LARGEST_APP_ID = 2 ** 31 - 1;
const MOST_OTHER_NAMES = 20;

const TagSettings = field.group({
  id: field.text.optional(),
  name: field.title,
  class: z.preprocess(
    (names) => (typeof names === "string" ? names.split(/[\s,]+/) : names),
    field.list(field.text),
  ),
  off: field.flag.optional(),
});

const GuideFile = field.group({
  id: field.text
    .refine(isSafeName, `may have ${LIMITS.idLength} letters, digits, hyphens and underscores.`)
    .optional(),
  title: field.title,
  otherNames: field
    .list(field.title)
    .refine((names) => names.length <= MOST_OTHER_NAMES, `may list ${MOST_OTHER_NAMES} names.`),
  summary: field.title.optional(),
  publisher: field.title.default(""),
  releaseDate: field.date.optional(),
  cover: field.text.optional(),
  steamAppId: field.number
    .refine(
      (id) => Number.isInteger(id) && id > 0 && id <= LARGEST_APP_ID,
      "must be a whole number.",
    )
    .optional(),
  pages: field.text.optional(),
  roadmap: field.text.optional(),
  tags: field.list(TagSettings),
  pointsOfNoReturn: field.list(field.text),
  referencePages: field.list(field.text),
  updated: field.date.optional(),
  columns: ColumnSettings,
  sample: field.flag.default(false),
});

export type GuideSettings = Settings<z.output<typeof GuideFile>> & { gameId: string };

/** A wrong setting is recorded and left out, so that the rest of the folder is still checked. */
export async function readGuideSettings(
  source: Pick<Build, "folder" | "problems">,
): Promise<GuideSettings> {
  const file = source.folder.find("guide.yaml") ?? source.folder.find("guide.yml");
  if (!file) {
    throw new Fault({ file: "guide.yaml" }, 'It is missing. It needs one line: "title: My game".');
  }
  const spare = { title: "Untitled" };
  const settings = (await source.problems.attempt(() =>
    readYaml(source, file, GuideFile, spare),
  )) ?? {
    value: GuideFile.parse(spare),
    at: () => ({ file }),
  };
  return { ...settings, gameId: settings.value.id ?? safeName(source.folder.name) };
}
