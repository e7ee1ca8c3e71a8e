export * from "./guideFolder";
export * from "./testServer";
