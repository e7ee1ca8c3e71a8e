import { UNTOUCHED } from "@ggr/domain/achievements/ratings";
import type { AchievementProgress, ProgressChange } from "@ggr/domain/api/achievements";
import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import i18next from "i18next";
import { useCallback, useMemo } from "react";
import { uploadPhoto } from "../forms/photos";
import { refresh } from "../api/queries";
import { showNotice } from "../notices";
import { session$, useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";
import { savedProgress, saveProgress } from "./savedProgress";
import { setEarned, waitingTicks } from "./waitingTicks";

export const earnedHidden = storedValue("earnedHidden", (stored) => stored === true);

const SAVE = "PATCH /api/achievements/:id/progress";

/** Its `screenshotUrl` is a picture on this device, yet to be uploaded. */
export type Edit = Omit<ProgressChange, "earned"> & { achievementId: string };

export interface GameProgress {
  /** Undefined for a guest, and until the member's progress is known. */
  data: ((achievementId: string) => AchievementProgress) | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  /** Works offline too: it waits on the device until it can be sent. */
  tick(achievementId: string, earned: boolean): void;
  /** Shows at once. If the server does not take it, it is put back with a notice. */
  change(edit: Edit, onSaved?: () => void): void;
}

export function useGameProgress(gameId: string): GameProgress {
  const userId = useUserId();
  const { data: saved, error, refetch } = useQuery(savedProgress(userId, gameId));
  const waiting = waitingTicks.useValue();

  const mutationKey = [SAVE, gameId, userId];
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that edits arrive in the order they were made.
    scope: { id: SAVE },
    async mutationFn({ achievementId, ...body }: Edit) {
      // An edit that waited its turn must not land in the account that signed in meanwhile.
      if (!userId || session$.peek()?.userId !== userId) return;
      if (body.screenshotUrl) body.screenshotUrl = await uploadPhoto(body.screenshotUrl);
      await saveProgress(userId, achievementId, body);
      if ("myDifficulty" in body || "myHours" in body) void refresh("GET /api/achievements/:id");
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
    for (const { achievementId, earned } of waiting.filter((tick) => tick.userId === userId))
      byId.set(achievementId, { ...of(achievementId), earned });
    return of;
  }, [saved, pending, waiting, userId]);
  const tick: GameProgress["tick"] = (achievementId, earned) => {
    if (userId) setEarned(userId, achievementId, earned);
  };
  const change = useCallback<GameProgress["change"]>(
    (edit, onSuccess) => mutate(edit, { onSuccess }),
    [mutate],
  );
  return { data, error, refetch, tick, change };
}
