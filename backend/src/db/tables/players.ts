export type PlayerTables = Record<never, never>;
