import { join } from "node:path";
import type { Environment } from "../settings";
import { diskStore } from "./diskStore";
import type { MediaStore } from "./mediaStore";

const MEDIA_FOLDER = "media";

export async function openMediaStore(dataDir: string, env: Environment): Promise<MediaStore> {
  if (!env.S3_BUCKET) return diskStore(join(dataDir, MEDIA_FOLDER));
  const { s3Store } = await import("./s3Store");
  return s3Store(env);
}
