/** What the app and the bridge script inside a page frame say to each other. */

/** A page as the frame draws it. */
export interface FramePage {
  /** Differs whenever anything else here does. */
  key: string;
  title: string;
  html: string;
  /** By the address in the HTML: where the picture is, or on the web the picture itself. */
  images: Record<string, string | Blob>;
}

/** Where to open a page. An anchor comes before a fragment, and a fragment before a match. */
export interface PageTarget {
  anchor?: string;
  fragment?: string;
  find?: { query: string; at: "best" | "first" | "last" };
}

export interface FrameFont {
  family: string;
  weight: string;
  style: string;
  /** A CSS `url()`, or on the web the file itself. */
  source: string | ArrayBuffer;
}

/** What the frame says of its own, in the player's language. */
export type FrameWords = Record<
  "spoiler" | "picture" | "done" | "notDone" | "note" | "tip" | "warning",
  string
>;

export type FrameCommand =
  | {
      type: "look";
      /** CSS custom properties. */
      variables: Record<string, string>;
      turnBy: "swipe" | "tap" | "none";
      words: FrameWords;
    }
  | { type: "font"; font: FrameFont }
  /** `visit` comes back with the events about this showing, so that late ones can be told. */
  | { type: "show"; visit: number; page: FramePage; target: PageTarget }
  /** Lays these out unseen, and drops every other page but the one on show. */
  | { type: "prepare"; pages: FramePage[] }
  /** Leaves bare paper while the next page loads. */
  | { type: "clear" }
  /** Loads again the pictures that failed. */
  | { type: "reconnected" }
  /** By a share of the window. */
  | { type: "scroll"; share: number }
  | { type: "match"; index: number }
  | { type: "unmark" };

export type FrameEvent =
  | { type: "ready" }
  /** `byHand` when the player scrolled there. */
  | { type: "place"; visit: number; anchor: string; byHand: boolean }
  | { type: "matches"; visit: number; index: number; count: number }
  | { type: "link"; href: string }
  | { type: "picture"; url: string; alt: string }
  /** How far a swipe has pulled the page; 0 when it is let go without a turn. */
  | { type: "drag"; distance: number }
  | { type: "turn"; by: 1 | -1 };
