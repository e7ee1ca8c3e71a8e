/** What the publishing commands keep for themselves. No route reads these. */
export interface PublishingTables {
  /** See publish/media/hold.ts. */
  mediaHolds: { id: string; purpose: "publish" | "prune"; endsAt: number };
  /** See publish/parsedFiles.ts. Any row may be deleted at any time. */
  parsedFiles: { gameId: string; key: string; value: string };
}
