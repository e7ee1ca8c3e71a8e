import type { z } from "zod";
import type { Build } from "./build";
import * as field from "./folder/fields";
import { readYaml, type Settings } from "./folder/yaml";
import { LIMITS } from "./limits";
import { isSafeName, safeName } from "./names";
import { Fault } from "./problems";

const LARGEST_APP_ID = 2 ** 31 - 1;

const GuideFile = field.group({
  id: field.text
    .refine(isSafeName, `may have ${LIMITS.idLength} letters, digits, hyphens and underscores.`)
    .optional(),
  title: field.title,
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
  updated: field.date.optional(),
  sample: field.flag.default(false),
});

export type GuideSettings = Settings<z.output<typeof GuideFile>> & { gameId: string };

export function readGuideSettings(source: Pick<Build, "folder" | "problems">): GuideSettings {
  const file = source.folder.find("guide.yaml") ?? source.folder.find("guide.yml");
  if (!file) {
    throw new Fault({ file: "guide.yaml" }, 'It is missing. It needs one line: "title: My game".');
  }
  const settings = readYaml(source, file, GuideFile);
  return { ...settings, gameId: settings.value.id ?? safeName(source.folder.name) };
}
