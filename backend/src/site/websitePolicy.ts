/** The website's content security policy. The reader's frame inherits it. */
export function websitePolicy(scriptHashes: string[]): string {
  return [
    "default-src 'none'",
    // The map draws with Skia, which is WebAssembly. The hashes are of the two inline scripts.
    `script-src 'self' 'wasm-unsafe-eval' ${scriptHashes.map((hash) => `'${hash}'`).join(" ")}`,
    // React Native for Web and Tamagui write their style sheets as they run.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data: blob:",
    "connect-src 'self' data: blob:",
    "frame-src 'self'",
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'self'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ].join("; ");
}
