import { openMailer } from "../accounts/mailer";
import type { Context } from "../context";
import type { Router } from "../http/router";
import { getMap } from "../maps/service";
import {
  addComment,
  deleteComment,
  judgeComment,
  listComments,
  listReported,
  reportComment,
} from "./comments";
import { submittedMarkers } from "../maps/submittedMarkers";
import { deleteNote, listNotes, saveNote } from "./notes";
import { follow, getProfile, unfollow } from "./profiles";
import { approveMarker, markVerdictsSeen, rejectMarker, unseenVerdicts } from "./review";
import { listSubmissions, submitMarker, withdrawMarker } from "./submissions";

export function communityRoutes(router: Router, context: Context): void {
  const { db } = context;
  const mail = openMailer(context.env);

  router.handle("GET /api/profiles/:id", ({ viewer, params }) => getProfile(db, viewer, params.id));
  router.handle("PUT /api/me/following/:id", ({ viewer, params }) =>
    follow(context, viewer.id, params.id),
  );
  router.handle("DELETE /api/me/following/:id", ({ viewer, params }) =>
    unfollow(db, viewer.id, params.id),
  );

  router.handle("GET /api/pages/:id/comments", ({ params, query }) =>
    listComments(db, params.id, query),
  );
  router.handle("POST /api/pages/:id/comments", ({ viewer, params, body }) =>
    addComment(context, viewer.id, params.id, body.text),
  );
  router.handle("DELETE /api/comments/:id", ({ viewer, params }) =>
    deleteComment(db, viewer.id, params.id),
  );
  router.handle("POST /api/comments/:id/report", ({ viewer, params }) =>
    reportComment(db, viewer.id, params.id),
  );

  router.handle("GET /api/maps/:id/notes", async ({ viewer, params }) => ({
    items: await listNotes(db, viewer.id, params.id),
  }));
  router.handle("PUT /api/maps/:id/notes/:noteId", ({ viewer, params, body }) =>
    saveNote(context, viewer.id, { ...body, id: params.noteId, mapId: params.id }),
  );
  router.handle("DELETE /api/maps/:id/notes/:noteId", ({ viewer, params }) =>
    deleteNote(db, viewer.id, params.id, params.noteId),
  );

  router.handle("POST /api/maps/:id/markers", ({ viewer, params, body }) =>
    submitMarker(context, viewer, params.id, body),
  );
  router.handle("GET /api/maps/:id/pending-markers", async ({ viewer, params }) => ({
    items: await submittedMarkers(db, await getMap(db, params.id), viewer.id),
  }));
  router.handle("GET /api/me/markers", ({ viewer, query }) =>
    listSubmissions(db, query, { authorId: viewer.id }),
  );
  router.handle("DELETE /api/me/markers/:id", ({ viewer, params }) =>
    withdrawMarker(db, viewer.id, params.id),
  );
  router.handle("GET /api/me/verdicts", ({ viewer }) => unseenVerdicts(db, viewer.id));
  router.handle("POST /api/me/verdicts/seen", ({ viewer, body }) =>
    markVerdictsSeen(db, viewer.id, body.ids),
  );

  router.handle("GET /api/review/markers", ({ query }) =>
    listSubmissions(db, query, { status: query.status }),
  );
  router.handle("POST /api/review/markers/:id/approve", ({ params }) =>
    approveMarker(db, params.id),
  );
  router.handle("POST /api/review/markers/:id/reject", ({ params, body }) =>
    rejectMarker(db, mail, params.id, "pending", body.reason),
  );
  router.handle("POST /api/review/markers/:id/remove", ({ params, body }) =>
    rejectMarker(db, mail, params.id, "approved", body.reason),
  );
  router.handle("GET /api/review/comments", ({ query }) => listReported(db, query));
  router.handle("PUT /api/review/comments/:id", ({ params, body }) =>
    judgeComment(db, params.id, body.hidden),
  );
}
