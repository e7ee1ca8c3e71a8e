import { execFileSync } from "node:child_process";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CompactSign } from "jose";

const AUTHORITY = "basicConstraints=critical,CA:TRUE";

export interface AppleSigner {
  rootFile: string;
  sign(payload: object): Promise<string>;
}

/** A chain shaped like Apple's, made with `openssl`. `marks` says which carry Apple's extensions. */
export function appleSigner(
  folder: string,
  name: string,
  marks = { leaf: true, authority: true },
): AppleSigner {
  const file = (part: string): string => join(folder, `${name}-${part}`);
  const openssl = (...args: string[]): Buffer => execFileSync("openssl", args, { stdio: "pipe" });

  function certify(part: string, extensions: (string | false)[], issuer?: string): string {
    const [key, request, config, certificate] = [
      file(`${part}.key`),
      file("csr"),
      file("ext"),
      file(`${part}.pem`),
    ];
    writeFileSync(config, extensions.filter(Boolean).join("\n"));
    openssl("ecparam", "-name", "prime256v1", "-genkey", "-noout", "-out", key);
    openssl("req", "-new", "-key", key, "-subj", `/CN=Test ${part}`, "-out", request);
    const signer = issuer
      ? ["-CA", file(`${issuer}.pem`), "-CAkey", file(`${issuer}.key`)]
      : ["-signkey", key];
    openssl(
      "x509",
      "-req",
      "-in",
      request,
      ...signer,
      "-set_serial",
      "1",
      "-days",
      "900",
      "-extfile",
      config,
      "-out",
      certificate,
    );
    return new X509Certificate(readFileSync(certificate)).raw.toString("base64");
  }

  const x5c = [
    certify("root", [AUTHORITY]),
    certify(
      "authority",
      [AUTHORITY, marks.authority && "1.2.840.113635.100.6.2.1=DER:0500"],
      "root",
    ),
    certify(
      "leaf",
      ["basicConstraints=CA:FALSE", marks.leaf && "1.2.840.113635.100.6.11.1=DER:0500"],
      "authority",
    ),
  ].reverse();
  const key = createPrivateKey(readFileSync(file("leaf.key")));
  return {
    rootFile: file("root.pem"),
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(key),
  };
}
