import { gameOf } from "@ggr/domain/ids";
import { isKeptSecret } from "@ggr/domain/spoilers/horizon";
import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { waitingTicks } from "../achievements/waitingTicks";
import { usePersonalQuery } from "../api/queries";
import { useUserId } from "../session/session";

/** Until the app is closed. */
const tapped$ = observable<Record<string, boolean>>({});

interface Secret {
  id: string;
  isSecret?: boolean;
  /** Its ids on every platform, where one line stands for them all. */
  achievementIds?: string[];
}

/** Whether an achievement's words are kept from this player, and the tap that ends that. */
export function useSecret(achievement: Secret): { veiled: boolean; reveal: () => void } {
  const { id, isSecret = false, achievementIds: ids = [id] } = achievement;
  const userId = useUserId();
  const waiting = waitingTicks.useValue().filter((tick) => tick.userId === userId);
  const { data } = usePersonalQuery(
    "GET /api/games/:id/achievement-progress",
    { params: { id: gameOf(id) } },
    { keep: true, enabled: userId !== null && isSecret },
  );
  const earned =
    isSecret &&
    [...waiting, ...(data?.items ?? [])].some(
      (row) => row.earned && ids.includes(row.achievementId),
    );
  const tapped = useSelector(() => !!tapped$.get()[id]);
  return {
    veiled: isKeptSecret(achievement, { earned, tapped }),
    reveal: () => tapped$.assign(Object.fromEntries(ids.map((each) => [each, true]))),
  };
}
