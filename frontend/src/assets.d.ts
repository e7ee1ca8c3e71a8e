declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "*.wasm" {
  const asset: number;
  export default asset;
}

/** Written by buildBridge.js. */
declare module "*.bridge.json" {
  const bridge: { code: string; hash: string };
  export default bridge;
}

/** Written by stampBuild.js. */
declare module "*.build.json" {
  const build: { id: string };
  export default build;
}

/** Written by traceIcons.js. */
declare module "*.icons.json" {
  const icons: { viewBox: string; paths: Record<string, string> };
  export default icons;
}
