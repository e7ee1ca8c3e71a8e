import type { Change, Guide } from "@ggr/domain/content/guide";
import type { Problem } from "./problems";

/** What a publish did, or what a check found that it would do. */
export interface PublishReport {
  /**
   * `new`: the game's first publish. `updated`: its content changed. `refreshed`: files changed, but
   * not what players read. `unchanged`: no file did. `refused`: there are errors, and nothing changed.
   */
  outcome: "new" | "updated" | "refreshed" | "unchanged" | "refused";
  /** Null when refused. */
  guide: Guide | null;
  totals: Totals;
  changes: Change[];
  problems: Problem[];
}

/** The counts that a `Guide` does not carry. */
export interface Totals {
  markers: number;
  categories: number;
  zones: number;
  lines: number;
  routes: number;
  updates: number;
}

export const NO_TOTALS: Totals = {
  markers: 0,
  categories: 0,
  zones: 0,
  lines: 0,
  routes: 0,
  updates: 0,
};

export interface PublishOptions {
  /** Checks and compares, and writes nothing. */
  dryRun?: boolean;
  /** Opens the maps and layers that are for members, so that the editor can see them. */
  isPreview?: boolean;
  /** Reads the folder even if no file changed, which restores missing media. */
  force?: boolean;
  /** Games that the same command has published from other folders, and this one must not replace. */
  takenIds?: ReadonlyMap<string, string>;
  onProgress?: (step: string) => void;
}
