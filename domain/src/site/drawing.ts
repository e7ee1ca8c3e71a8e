/** What the server and the thread that runs the app's code for it say to each other. */

/** What search engines and link previews are told of an address. All of it is plain text. */
export interface Description {
  /** `unlisted` is for screens of the player's own, and for what is locked. */
  standing: "listed" | "unlisted" | "missing";
  title: string;
  summary: string;
  picture: string | null;
  /** The address to list it under. */
  canonical: string;
}

/** A screen as a guest first sees it. */
export interface Drawing {
  styles: string;
  body: string;
}

export interface DrawnAddress extends Description {
  drawing: Drawing | null;
}

export type ToDrawer =
  | { type: "draw"; id: number; address: string }
  | { type: "answer"; id: number; status: number; json: string };

export type FromDrawer =
  | { type: "drawn"; id: number; drawn: DrawnAddress }
  | { type: "failed"; id: number; reason: string }
  /** A GET of the API, which is answered as to a guest. */
  | { type: "ask"; id: number; url: string };
