import { z } from "zod";
import { ProfileInput } from "../accounts/inputs";
import { CommentInput, MarkerInput, NoteInput, RejectionInput, Spot } from "../community/inputs";
import { Marker } from "../content/map";
import { Role } from "./accounts";
import { type Endpoints, listOf, PageQuery } from "./endpoint";

const HOUR = 3600;

export const Player = z.object({ id: z.string(), displayName: z.string() });
export type Player = z.infer<typeof Player>;

export const Profile = Player.extend({
  ...ProfileInput.shape,
  role: Role,
  followerCount: z.int(),
  following: z.array(Player),
  /** By the caller. */
  isFollowed: z.boolean(),
});
export type Profile = z.infer<typeof Profile>;

export const Comment = z.object({
  id: z.string(),
  pageId: z.string(),
  /** Both are null once the author's account is deleted. */
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  text: z.string(),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof Comment>;

export const ReportedComment = Comment.extend({ pageTitle: z.string(), reportCount: z.int() });
export type ReportedComment = z.infer<typeof ReportedComment>;

export const Note = Spot.extend({
  id: z.string(),
  mapId: z.string(),
  text: z.string(),
  updatedAt: z.string(),
});
export type Note = z.infer<typeof Note>;

/** A player's marker, with the names that a list away from its map needs. */
export const Submission = Marker.extend({
  gameTitle: z.string(),
  mapName: z.string(),
  /** Null while the map no longer has its floor or category. */
  categoryName: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: z.string(),
});
export type Submission = z.infer<typeof Submission>;

export const Verdicts = z.object({
  items: z.array(Marker),
  /** Whether any of the member's markers still waits for review. */
  moreToCome: z.boolean(),
});
export type Verdicts = z.infer<typeof Verdicts>;

export const NewMarker = Spot.extend({
  ...MarkerInput.shape,
  description: MarkerInput.shape.description.default(""),
  /** As `POST /api/uploads` gave it. */
  imageUrl: z.string().max(200).nullable().default(null),
});
export type NewMarker = z.infer<typeof NewMarker>;

export const communityEndpoints = {
  "GET /api/profiles/:id": { summary: "A player's profile", access: "viewer", response: Profile },
  "PUT /api/me/following/:id": { summary: "Follows a player", access: "member" },
  "DELETE /api/me/following/:id": { summary: "Stops following a player", access: "member" },

  "GET /api/pages/:id/comments": {
    summary: "A page's comments, newest first, without hidden ones",
    access: "public",
    query: PageQuery,
    response: listOf(Comment).extend({ pageTitle: z.string() }),
  },
  "POST /api/pages/:id/comments": {
    summary: "Adds a comment; the same text sent again at once adds nothing",
    access: "member",
    body: CommentInput,
    response: Comment,
    rateLimit: { max: 60, perSeconds: 600 },
  },
  "DELETE /api/comments/:id": { summary: "Deletes the caller's own comment", access: "member" },
  "POST /api/comments/:id/report": {
    summary: "Asks staff to look at a comment",
    access: "member",
    rateLimit: { max: 60, perSeconds: HOUR },
  },

  "GET /api/maps/:id/notes": {
    summary: "The caller's private notes on a map",
    access: "member",
    response: listOf(Note),
  },
  "PUT /api/maps/:id/notes/:noteId": {
    summary: "Adds or changes a private note, under an id that the caller chooses",
    access: "member",
    body: Spot.extend(NoteInput.shape),
  },
  "DELETE /api/maps/:id/notes/:noteId": { summary: "Deletes a private note", access: "member" },

  "POST /api/maps/:id/markers": {
    summary: "Submits a marker for review",
    access: "member",
    body: NewMarker,
    response: Marker,
    rateLimit: { max: 120, perSeconds: HOUR },
  },
  "GET /api/maps/:id/pending-markers": {
    summary: "The caller's markers on a map that wait for review",
    access: "member",
    response: listOf(Marker),
  },
  "GET /api/me/markers": {
    summary: "The caller's markers, newest first, with the reasons for any rejections",
    access: "member",
    query: PageQuery,
    response: listOf(Submission),
  },
  "DELETE /api/me/markers/:id": {
    summary: "Withdraws the caller's pending marker; 409 once it is reviewed",
    access: "member",
  },
  "GET /api/me/verdicts": {
    summary: "The caller's markers with a verdict that they have not been shown",
    access: "member",
    response: Verdicts,
  },
  "POST /api/me/verdicts/seen": {
    summary: "Notes that these markers' verdicts have been shown",
    access: "member",
    body: z.object({ ids: z.array(z.string().max(1000)).min(1).max(200) }),
  },

  "GET /api/review/markers": {
    summary: "Players' pending markers, oldest first, or their approved ones, newest first",
    access: "staff",
    query: PageQuery.extend({ status: z.enum(["pending", "approved"]).default("pending") }),
    response: listOf(Submission),
  },
  "POST /api/review/markers/:id/approve": { summary: "Shows a marker to all", access: "staff" },
  "POST /api/review/markers/:id/reject": {
    summary: "Rejects a marker and tells its author why",
    access: "staff",
    body: RejectionInput,
  },
  "POST /api/review/markers/:id/remove": {
    summary: "Takes a player's approved marker off its map, and tells its author why",
    access: "staff",
    body: RejectionInput,
  },
  "GET /api/review/comments": {
    summary: "Reported comments, oldest first",
    access: "staff",
    query: PageQuery,
    response: listOf(ReportedComment),
  },
  "PUT /api/review/comments/:id": {
    summary:
      "Hides a comment, shows a hidden one again, or keeps a shown one and closes its reports",
    access: "staff",
    body: z.object({ hidden: z.boolean() }),
  },
} as const satisfies Endpoints;
