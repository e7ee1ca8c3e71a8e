import type { Comment, ReportedComment } from "@ggr/domain/api/community";
import type { CommentInput } from "@ggr/domain/community/inputs";
import { api } from "../api/client";
import { refresh } from "../api/queries";
import { useUserId } from "../session/session";
import { type Paged, pagedQuery, usePaged, usePages } from "../api/pagedQuery";

function refreshComments(): Promise<void> {
  return refresh("GET /api/pages/:id/comments", "GET /api/review/comments");
}

export function useComments(id: string): Paged<Comment> & { pageTitle?: string } {
  const thread = usePages(
    pagedQuery(null, "GET /api/pages/:id/comments", { params: { id } }, { keep: true }),
  );
  return { ...thread, pageTitle: thread.pages?.[0]?.pageTitle };
}

export function useReportedComments(): Paged<ReportedComment> {
  return usePaged(useUserId(), "GET /api/review/comments", {});
}

export async function postComment(pageId: string, body: CommentInput): Promise<void> {
  await api("POST /api/pages/:id/comments", { params: { id: pageId }, body });
  await refreshComments();
}

export async function deleteComment(id: string): Promise<void> {
  await api("DELETE /api/comments/:id", { params: { id } });
  await refreshComments();
}

export function reportComment(id: string): Promise<void> {
  return api("POST /api/comments/:id/report", { params: { id } });
}

export async function judgeComment(id: string, hidden: boolean): Promise<void> {
  await api("PUT /api/review/comments/:id", { params: { id }, body: { hidden } });
  await refreshComments();
}
