import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the share sheet, from which the player saves or sends the file. */
export async function offerJsonFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Null when the player cancels. Any type is offered, as mail and chat apps relabel files. */
export async function pickFile(): Promise<Pick<Blob, "size" | "text"> | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return picked ? new File(picked.uri) : null;
}
