import type { Tag } from "@ggr/domain/content/playthrough";
import { FOUND_MODES, type FoundMode } from "@ggr/domain/mapView/view";
import { type OffTags, type TagChoices, tagsOff } from "@ggr/domain/playthrough/tags";
import { useMemo } from "react";
import { storedValue } from "../storage/storedValue";

interface StepSettings {
  /** For every guide. */
  doneMode: FoundMode;
  /** By game id. */
  tags: Record<string, TagChoices>;
}

export const stepSettings = storedValue("stepSettings", (stored): StepSettings => {
  const { doneMode, tags } = Object(stored) as Record<keyof StepSettings, unknown>;
  return {
    doneMode: FOUND_MODES.find((mode) => mode === doneMode) ?? "fade",
    tags: Object(tags) as Record<string, TagChoices>,
  };
});

export function setDoneMode(doneMode: FoundMode): void {
  void stepSettings.set({ ...stepSettings.get(), doneMode });
}

export function setTagOn(gameId: string, tagId: string, on: boolean): void {
  const { doneMode, tags } = stepSettings.get();
  const choices = { ...tags[gameId], [tagId]: on };
  void stepSettings.set({ doneMode, tags: { ...tags, [gameId]: choices } });
}

/** The same set until the player switches a tag. */
export function useOffTags(gameId: string, tags: readonly Tag[] | undefined): OffTags {
  const choices = stepSettings.useValue().tags[gameId];
  return useMemo(() => tagsOff(tags ?? [], Object(choices) as TagChoices), [tags, choices]);
}
