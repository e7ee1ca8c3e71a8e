import { X509Certificate } from "node:crypto";
import { decodeJwt, decodeProtectedHeader, compactVerify } from "jose";
import { badReceipt } from "./purchases";

// Node cannot list a certificate's extensions, so these are found by their DER bytes.
/** 1.2.840.113635.100.6.11.1: may sign receipts. */
const RECEIPT_SIGNER = Buffer.from("060a2a864886f76364060b01", "hex");
/** 1.2.840.113635.100.6.2.1: Apple's developer relations authority. */
const SIGNER_AUTHORITY = Buffer.from("060a2a864886f76364060201", "hex");

function issues(issuer: X509Certificate, subject: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);
}

/** The payload of a JWS that the App Store signed with a chain ending at one of `roots`. */
export async function openAppleSigned(jws: string, roots: X509Certificate[]): Promise<unknown> {
  try {
    const chain = decodeProtectedHeader(jws).x5c ?? [];
    const [leaf, authority] = chain
      .slice(0, 2)
      .map((der) => new X509Certificate(Buffer.from(der, "base64")));
    const payload = decodeJwt(jws);
    // A receipt outlives the certificate that signed it.
    const signedAt = Number(payload.signedDate);
    const wasValid = ({ validFrom, validTo }: X509Certificate): boolean =>
      Date.parse(validFrom) <= signedAt && signedAt <= Date.parse(validTo);
    const trusted =
      chain.length === 3 &&
      leaf?.raw.includes(RECEIPT_SIGNER) &&
      authority?.raw.includes(SIGNER_AUTHORITY) &&
      [leaf, authority].every(wasValid) &&
      issues(authority, leaf) &&
      roots.some((root) => issues(root, authority));
    if (!leaf || !trusted) throw new Error("Untrusted chain");
    await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
    return payload;
  } catch {
    throw badReceipt("the App Store did not sign it");
  }
}
