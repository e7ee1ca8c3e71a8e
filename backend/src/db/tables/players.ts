import type { ShelfRecord } from "@ggr/domain/shelf/arrange";

export interface PlayerTables {
  achievementProgress: {
    userId: string;
    gameId: string;
    achievementId: string;
    earned: number;
    screenshotUrl: string | null;
    myDifficulty: number | null;
    myHours: number | null;
  };
  shelfRecords: ShelfRecord & { userId: string };
  /** The Steam profile of a member's last import. */
  steamLinks: { userId: string; steamId: string };
}
