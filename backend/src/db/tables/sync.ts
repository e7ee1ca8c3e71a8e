import type { ProgressRecord } from "@ggr/domain/progress/record";
import type { Json } from "../json";

export interface SyncTables {
  /** One row per member: the last `sequence` given out, and how many records they have. */
  progressHeads: { userId: string; sequence: number; size: number };
  progress: Omit<ProgressRecord, "value"> & {
    userId: string;
    value: Json<ProgressRecord["value"]>;
    /** Rises with each of the member's writes; a device's cursor is the last one it has seen. */
    sequence: number;
  };
}
