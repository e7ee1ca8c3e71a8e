export * from "./guideFolder";
export * from "./testServer";
export * from "./publishFiles";
