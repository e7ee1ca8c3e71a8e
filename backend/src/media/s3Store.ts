import { S3, S3ServiceException } from "@aws-sdk/client-s3";
import { z } from "zod";
import { type Environment, OperatorError, readSettings } from "../settings";
import type { MediaStore } from "./mediaStore";

const S3Settings = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url(),
  S3_REGION: z.string().default("us-east-1"),
  // Required, so that the SDK never goes looking for credentials on the network.
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** For a whole call with its retries, so that a stalled store frees the connections it holds. */
const TIMEOUTS_MS = { read: 8000, write: 60_000 };
const BUCKET_TRUSTED_MS = 10_000;

export function s3Store(env: Environment, timeouts = TIMEOUTS_MS): MediaStore {
  const settings = readSettings(S3Settings, env);
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: true,
    // The SDK's default checksums are refused by several other stores.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });
  const within = (ms: number) => ({ abortSignal: AbortSignal.timeout(ms) });
  let bucketSeenAt = -Infinity;

  /** A 404 to HEAD has no body to say what is missing, so the bucket is asked about too. */
  async function nullWhenAbsent(error: unknown): Promise<null> {
    if (!isAbsence(error)) throw error;
    if (error.name === "NoSuchKey" || Date.now() - bucketSeenAt < BUCKET_TRUSTED_MS) return null;
    await client.headBucket({ Bucket }, within(timeouts.read)).catch(refuseBucket);
    bucketSeenAt = Date.now();
    return null;
  }

  function refuseBucket(error: unknown): never {
    if (!isAbsence(error)) throw error;
    throw new OperatorError(`The store has no bucket "${Bucket}". Create it, or set S3_BUCKET.`);
  }

  return {
    async put(Key, Body) {
      await client.putObject({ Bucket, Key, Body }, within(timeouts.write)).catch(refuseBucket);
    },
    async get(Key) {
      const object = await client
        .getObject({ Bucket, Key }, within(timeouts.read))
        .catch(nullWhenAbsent);
      return object?.Body ? Buffer.from(await object.Body.transformToByteArray()) : null;
    },
    async size(Key) {
      const object = await client
        .headObject({ Bucket, Key }, within(timeouts.read))
        .catch(nullWhenAbsent);
      return object?.ContentLength ?? null;
    },
    async delete(Key) {
      await client.deleteObject({ Bucket, Key }, within(timeouts.read)).catch(nullWhenAbsent);
    },
    async *list(Prefix) {
      let ContinuationToken: string | undefined;
      do {
        const page = await client
          .listObjectsV2({ Bucket, Prefix, ContinuationToken }, within(timeouts.write))
          .catch(refuseBucket);
        for (const { Key = "", Size = 0 } of page.Contents ?? []) yield { key: Key, size: Size };
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    },
  };
}

function isAbsence(error: unknown): error is S3ServiceException {
  return error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404;
}
