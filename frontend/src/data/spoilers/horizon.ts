import type { PageEntry } from "@ggr/domain/content/page";
import type { PlayedPage } from "@ggr/domain/content/playthrough";
import { Horizon, OPEN_HORIZON, Story } from "@ggr/domain/spoilers/horizon";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useProgress } from "../progress/useProgress";
import { usePageSource } from "../reader/usePageSource";
import { storedValue } from "../storage/storedValue";

const NONE: never[] = [];

/** The ids of the games in which "Hide what's ahead" is on. */
const hidingAhead = storedValue("hidingAhead", (stored): unknown[] =>
  Array.isArray(stored) ? stored : [],
);

export function useHidesAhead(gameId: string): boolean {
  return hidingAhead.useValue().includes(gameId);
}

export function setHidesAhead(gameId: string, hides: boolean): void {
  const others = hidingAhead.get().filter((id) => id !== gameId);
  void hidingAhead.set(hides ? [...others, gameId] : others);
}

const stories = new WeakMap<PageEntry[], { played: PlayedPage[]; story: Story }>();

/** Every row of a list may ask, so they share one. */
function storyOf(contents: PageEntry[] = NONE, played: PlayedPage[] = NONE): Story {
  const held = stories.get(contents);
  const story = held?.played === played ? held.story : new Story(contents, played);
  stories.set(contents, { played, story });
  return story;
}

function useStoryHorizon(gameId: string, enabled: boolean): Horizon | undefined {
  const hidesAhead = useHidesAhead(gameId);
  const source = usePageSource(gameId);
  const contents = useQuery({ ...source.contents, enabled });
  const playthrough = useQuery({ ...source.playthrough, enabled });
  // After one failure the answer is not waited for, or a retry would take the screen away again.
  const isLoading =
    enabled && [contents, playthrough].some((one) => one.isLoading && !one.isFetched);
  const story = enabled ? storyOf(contents.data?.items, playthrough.data?.pages) : undefined;
  const reached = useProgress((book) =>
    story?.reached(
      { spots: book.within("spot", gameId), read: book.within("read", gameId) },
      hidesAhead,
    ),
  );
  const horizon = useMemo(
    () => (story ? new Horizon(story, reached) : OPEN_HORIZON),
    [story, reached],
  );
  return isLoading ? undefined : horizon;
}

/** What a search folds. Undefined until that is known. */
export function useHorizon(gameId: string): Horizon | undefined {
  const isStarted = useProgress(
    (book) => book.within("spot", gameId).size + book.within("read", gameId).size > 0,
  );
  return useStoryHorizon(gameId, useHidesAhead(gameId) || isStarted);
}

/** What is veiled, which is nothing unless the player has asked. Undefined until that is known. */
export function useVeil(gameId: string): Horizon | undefined {
  return useStoryHorizon(gameId, useHidesAhead(gameId));
}
