import { UNTOUCHED } from "@ggr/domain/achievements/ratings";
import type { AchievementProgress, ProgressChange } from "@ggr/domain/api/achievements";
import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import i18next from "i18next";
import { useCallback, useMemo } from "react";
import { uploadPhoto } from "../forms/photos";
import { api } from "../api/client";
import { personalQuery, refresh } from "../api/queries";
import { queryClient } from "../api/queryClient";
import { showNotice } from "../notices";
import { session$, useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";

export const earnedHidden = storedValue("earnedHidden", (stored) => stored === true);

const SAVE = "PATCH /api/achievements/:id/progress";

/** Its `screenshotUrl` is a picture on this device, yet to be uploaded. */
type Edit = ProgressChange & { achievementId: string };

export interface GameProgress {
  /** Undefined for a guest, and until the member's progress is known. */
  data: ((achievementId: string) => AchievementProgress) | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  /** Shows at once. If the server does not take it, it is put back with a notice. */
  change(edit: Edit, onSaved?: () => void): void;
}

async function send({ achievementId: id, ...body }: Edit): Promise<AchievementProgress> {
  if (body.screenshotUrl) body.screenshotUrl = await uploadPhoto(body.screenshotUrl);
  return api(SAVE, { params: { id }, body });
}

export function useGameProgress(gameId: string): GameProgress {
  const userId = useUserId();
  const input = { params: { id: gameId } };
  const options = { keep: true, enabled: userId !== null };
  const query = personalQuery(userId, "GET /api/games/:id/achievement-progress", input, options);
  const { data: saved, error, refetch } = useQuery(query);

  const mutationKey = [SAVE, gameId, userId];
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that a tick and an untick arrive in the order they were made.
    scope: { id: SAVE },
    async mutationFn(edit: Edit) {
      // An edit that waited its turn must not land in the account that signed in meanwhile.
      if (session$.peek()?.userId !== userId) return;
      const result = await send(edit);
      await queryClient.cancelQueries({ queryKey: query.queryKey });
      queryClient.setQueryData<typeof saved>(query.queryKey, (old) => {
        const others = old?.items.filter((row) => row.achievementId !== edit.achievementId);
        return others && { items: [...others, result] };
      });
      if ("myDifficulty" in edit || "myHours" in edit) void refresh("GET /api/achievements/:id");
    },
    onError: ({ message: reason }) =>
      showNotice({ message: i18next.t("achievements:notSaved", { reason }) }),
  });
  const pending = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as Edit,
  });

  const data = useMemo(() => {
    if (!saved) return undefined;
    const byId = new Map(saved.items.map((row) => [row.achievementId, row]));
    const of = (achievementId: string): AchievementProgress =>
      byId.get(achievementId) ?? { achievementId, ...UNTOUCHED };
    for (const edit of pending)
      byId.set(edit.achievementId, { ...of(edit.achievementId), ...edit });
    return of;
  }, [saved, pending]);
  const change = useCallback<GameProgress["change"]>(
    (edit, onSuccess) => mutate(edit, { onSuccess }),
    [mutate],
  );
  return { data, error, refetch, change };
}
