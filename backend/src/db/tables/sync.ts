import type { StoredRecord } from "@ggr/domain/progress/record";
import type { Json } from "../json";

export interface SyncTables {
  /** One row per member: the last `sequence` given out, and how many records they have. */
  progressHeads: { userId: string; sequence: number; size: number };
  /** The head that each device was last told of. A restored backup has an earlier one. */
  progressDevices: { userId: string; id: string; sequence: number; syncedAt: number };
  progress: Omit<StoredRecord, "value"> & {
    userId: string;
    value: Json<unknown>;
    /** Rises with each of the member's writes; a device's cursor is the last one it has seen. */
    sequence: number;
  };
}
