import { getDocumentAsync } from "expo-document-picker";

/** Long enough for the browser to ask where to save. */
const LINK_LIFE_MS = 60_000;

export async function offerJsonFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}

/** Null when the player cancels. */
export async function pickFile(): Promise<Pick<Blob, "size" | "text"> | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}
