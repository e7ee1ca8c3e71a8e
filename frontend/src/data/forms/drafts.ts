import { storedValue } from "../storage/storedValue";

/** A form's fields, as JSON, under its author and the thing that it is about. */
type Draft = [userId: string, name: string, fields: string];

/** Drafts share the device's storage with progress, so there are only so many. */
const MOST_DRAFTS = 30;
const LONGEST_FIELD = 8000;

function isDraft(value: unknown): value is Draft {
  return (
    Array.isArray(value) && value.length === 3 && value.every((part) => typeof part === "string")
  );
}

const drafts = storedValue("drafts", (stored) =>
  Array.isArray(stored) ? stored.filter(isDraft) : [],
);

/** By author, and then by form. A chosen photo is a temporary file, so it is not stored. */
const photos = new Map<string, Map<string, string | null>>();

export function draftPhotos(userId: string): Map<string, string | null> {
  if (!photos.has(userId)) photos.set(userId, new Map());
  return photos.get(userId)!;
}

export async function readDraft(userId: string, name: string): Promise<string | null> {
  await drafts.loaded;
  return drafts.get().find((draft) => draft[0] === userId && draft[1] === name)?.[2] ?? null;
}

/** Null removes it. */
export async function writeDraft(
  userId: string,
  name: string,
  fields: object | null,
): Promise<void> {
  await drafts.loaded;
  const others = drafts.get().filter((draft) => draft[0] !== userId || draft[1] !== name);
  const text = JSON.stringify(fields, (_, value: unknown) =>
    typeof value === "string" ? value.slice(0, LONGEST_FIELD) : value,
  );
  const own: Draft[] = fields ? [[userId, name, text]] : [];
  await drafts.set([...own, ...others].slice(0, MOST_DRAFTS));
}

export async function dropDrafts(userId: string): Promise<void> {
  photos.delete(userId);
  await drafts.loaded;
  await drafts.set(drafts.get().filter((draft) => draft[0] !== userId));
}
