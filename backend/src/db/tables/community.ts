import type { Comment, Note } from "@ggr/domain/api/community";
import type { Marker } from "@ggr/domain/content/map";

export interface CommunityTables {
  follows: { userId: string; followedId: string; createdAt: string };
  comments: Omit<Comment, "displayName"> & { hidden: number };
  commentReports: { commentId: string; userId: string };
  notes: Note & { userId: string };
  /** Players' markers, apart from `markers` because a publish replaces those. */
  submissions: Omit<Marker, "id" | "itemId" | "checklistId"> & {
    /** The last part of the marker's id. */
    id: string;
    createdAt: string;
    /** 1 from a verdict until the author's app has shown it. */
    isNews: number;
  };
}
