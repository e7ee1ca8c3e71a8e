/** Warnings of one kind are printed together. Declare a kind beside the code that gives it. */
export interface WarningKind {
  /**
   * `lost`: something that the editor wrote does not reach players. `changed`: it reaches them in
   * another form. `advice`: it reaches them as written.
   */
  effect: (typeof EFFECTS)[number];
  /** Stands above the group, such as "Pictures left out". */
  heading: string;
}

/** In the order of printing. */
export const EFFECTS = ["lost", "changed", "advice"] as const;

export const lost = (heading: string): WarningKind => ({ effect: "lost", heading });
export const changed = (heading: string): WarningKind => ({ effect: "changed", heading });
export const advice = (heading: string): WarningKind => ({ effect: "advice", heading });

// The kinds that several readers give.
export const LOST_PICTURE = lost("Pictures left out");
export const LOST_TEXT = lost("Pages and text left out");
export const LOST_DATA = lost("Rows and features left out");
export const UNREAD_FILE = lost("Files that are not read");
/** Not given once there is an error, which may be why the link's target is missing. */
export const BROKEN_LINK = lost("Broken links");
export const IGNORED = changed("Settings and columns that are ignored");
export const OTHER = changed("Other warnings");
