import { S3, S3ServiceException } from "@aws-sdk/client-s3";
import { z } from "zod";
import { type Environment, readSettings } from "../settings";
import type { MediaStore } from "./mediaStore";

const S3Settings = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url(),
  S3_REGION: z.string().default("us-east-1"),
  // Required, so that the SDK never goes looking for credentials on the network.
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export function s3Store(env: Environment): MediaStore {
  const settings = readSettings(S3Settings, env);
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: true,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });

  return {
    async put(Key, Body) {
      await client.putObject({ Bucket, Key, Body });
    },
    async get(Key) {
      const object = await client.getObject({ Bucket, Key }).catch(nullWhenAbsent);
      return object?.Body ? Buffer.from(await object.Body.transformToByteArray()) : null;
    },
    async size(Key) {
      const object = await client.headObject({ Bucket, Key }).catch(nullWhenAbsent);
      return object?.ContentLength ?? null;
    },
    async delete(Key) {
      await client.deleteObject({ Bucket, Key });
    },
  };
}

function nullWhenAbsent(error: unknown): null {
  if (error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404) return null;
  throw error;
}
