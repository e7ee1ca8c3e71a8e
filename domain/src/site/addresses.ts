import { ownerOf } from "../ids";
import { namesParagraph, spotFields } from "../reader/anchor";

/** The website's addresses that open the phone app where it is installed. */
export const APP_LINK_ROOTS = ["/guides", "/maps", "/items", "/creatures", "/achievements"];

const TOP = "top";
const part = encodeURIComponent;

export const guideAddress = (id: string): string => `/guides/${part(id)}`;
export const mapAddress = (id: string): string => `/maps/${part(id)}`;
export const markerAddress = (id: string): string =>
  `${mapAddress(ownerOf(id))}?marker=${part(id)}`;
export const entryAddress = (kind: "item" | "creature", id: string): string =>
  `/${kind}s/${part(id)}`;
export const achievementAddress = (id: string): string => `/achievements/${part(id)}`;

/** With an anchor it is a look-up of that paragraph. The spoilers open there are not passed on. */
export function pageAddress(id: string, anchor?: string): string {
  const page = `${guideAddress(ownerOf(id))}/read/${part(id)}`;
  if (anchor === undefined) return page;
  return `${page}?at=${namesParagraph(anchor) ? spotFields(anchor).join("_") : TOP}`;
}

/** Reads the `at` of a page's address. Whatever names no paragraph leads to the top. */
export function anchorAt(at: string): string {
  const anchor = spotFields(at.replaceAll("_", " ")).join(" ");
  return namesParagraph(anchor) ? anchor : "";
}
