import type { ShelfRecord } from "@ggr/domain/shelf/arrange";
import type { Json } from "../json";

export interface PlayerTables {
  achievementProgress: {
    userId: string;
    gameId: string;
    achievementId: string;
    earned: number;
    /** When the member last set `earned`, in milliseconds since 1970. Null if that is not known. */
    tickedAt: number | null;
    screenshotUrl: string | null;
    myDifficulty: number | null;
    myHours: number | null;
  };
  shelfRecords: ShelfRecord & {
    userId: string;
    /** What the member's last choice replaced, for Undo; JSON's null when that was no record. */
    replaced: Json<Pick<ShelfRecord, "status" | "chosenAt"> | null> | null;
  };
  /** What undoes a member's last import that changed anything. */
  lastImports: {
    userId: string;
    steamIdBefore: string | null;
    /** The keys that it added, and those that it took from each shelf. */
    before: Json<Record<"absent" | "playing" | "played", string[]>>;
  };
  /** The Steam profile of a member's last import. */
  steamLinks: { userId: string; steamId: string };
}
