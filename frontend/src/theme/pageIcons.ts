// The shapes that a page's style sheet draws, on a 24 by 24 grid.
export const PIN = "M12 22 6.3 13A7 7 0 1 1 17.7 13ZM12 6.5a2.5 2.5 0 1 0 .01 0Z";
export const CRATE = "M3 4h18v4H3ZM4 9.5h16V21H4ZM9 12v2h6v-2Z";
export const TICK = "m3 12.5 2.2-2.2 4.3 4.3 9.3-9.3L21 7.5 9.5 19Z";
export const TICK_IN_DISC =
  "M12 2.5a9.5 9.5 0 1 0 .01 0Zm-5.5 10 1.6-1.6 2.4 2.4 5.4-5.4 1.6 1.6-7 7Z";
export const WARNING = "M12 2.5 23 21H1ZM11 9v6h2V9Zm0 7.5v2h2v-2Z";
export const FILTER = "M3 6h18v2H3Zm3 5h12v2H6Zm4 5h4v2h-4Z";
export const RETRY = "M20 4v7h-7l2.9-2.9A5.5 5.5 0 1 0 17.3 14h2.6A8 8 0 1 1 17.7 6.3Z";
export const ZOOM = "M13 4h7v7h-2V7.4L7.4 18H11v2H4v-7h2v3.6L16.6 6H13Z";

export function picture(path: string, colour = "black"): string {
  const shape = `<path fill="${colour}" fill-rule="evenodd" d="${path}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${shape}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** Declarations that cut an element's background to the shape. */
export function icon(path: string): string {
  const image = `${picture(path)} center / contain no-repeat`;
  return `-webkit-mask: ${image}; mask: ${image};`;
}
