export * from "./guideFolder";
export * from "./testServer";
export * from "./publishFiles";
export * from "./localIssuer";
export * from "./localMail";
export * from "./grant";
export * from "./steamMock";
export { unpublishGame } from "../publish/unpublish";
