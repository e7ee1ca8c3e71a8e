/** What the app and the bridge script inside a page frame say to each other. */

/** A page as the frame draws it. */
export interface FramePage {
  /** Differs whenever anything else here does. */
  key: string;
  title: string;
  html: string;
  /** By the address in the HTML: where the picture is, or on the web the picture itself. */
  images: Record<string, string | Blob>;
  /** For a page from plain text, which offers the switch between the two. */
  layout?: "reflowed" | "original";
}

/** Where to open a page. An anchor comes before the rest. */
export interface PageTarget {
  anchor?: string;
  fragment?: string;
  /** A step's id. It is shown even where steps like it are hidden. */
  step?: string;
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
  | "spoiler"
  | "picture"
  | "retryPicture"
  | "done"
  | "found"
  | "steps"
  | "note"
  | "tip"
  | "warning"
  | "enlarge"
  | "fit"
  | "originalLayout"
  | "new",
  string
>;

/** How the open page's steps are drawn, and what stands above them. */
export interface FrameSteps {
  doneMode: "show" | "fade" | "hide";
  /** By id. A step with a tag that is off is left out. */
  tags: Record<string, { name: string; off: boolean; warns: boolean }>;
  /** "2 of 5 done", and that as a share. */
  tally: { words: string; share: number };
  /** On a point of no return: what can still be had before it. */
  lastCall: { heading: string; things: { id: string; title: string; detail: string }[] } | null;
}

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
  | {
      type: "show";
      visit: number;
      page: FramePage;
      target: PageTarget;
      /** What is ticked of all that the page names. */
      found: string[];
      steps?: FrameSteps;
    }
  | { type: "steps"; steps: FrameSteps }
  /** Marks the open page's paragraphs whose wording is not among these; null marks none. */
  | { type: "changes"; former: string[] | null }
  | { type: "nextChange" }
  /** While it is on, the frame says which marker is being read. */
  | { type: "watchMarkers"; on: boolean }
  | { type: "ticks"; changes: { id: string; found: boolean }[] }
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
  /** The marker of the step being read. Unless `scrolled`, a tick or a spoiler brought it up. */
  | { type: "marker"; visit: number; id: string; scrolled: boolean }
  /** How many paragraphs `changes` marked. */
  | { type: "changes"; count: number }
  /** The frame has already drawn it so. `words` name the step. */
  | { type: "tick"; id: string; found: boolean; words: string }
  /** The buttons under the title. */
  | { type: "filterSteps" | "layout" }
  | { type: "link"; href: string; words: string }
  | { type: "picture"; url: string; alt: string }
  /** How far a swipe has pulled the page; 0 when it is let go without a turn. */
  | { type: "drag"; distance: number }
  | { type: "turn"; by: 1 | -1 };
