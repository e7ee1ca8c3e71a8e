import { randomUUID } from "node:crypto";

/** Settings for a new bucket on the server that `TEST_S3_URL` names, with its keys in the URL. */
export async function scratchBucket(server: string): Promise<Record<string, string>> {
  const { S3 } = await import("@aws-sdk/client-s3");
  const { origin: endpoint, username: accessKeyId, password: secretAccessKey } = new URL(server);
  const client = new S3({
    endpoint,
    region: "us-east-1",
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  const Bucket = `test-${randomUUID()}`;
  await client.createBucket({ Bucket });
  return {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
}
