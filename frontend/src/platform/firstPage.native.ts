import type { Successor } from "./firstPageApi";

/** Only the website has a page from the server to take over from. */
export function takeOver(_app: Successor): void {}
