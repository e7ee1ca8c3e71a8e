import { HARDEST } from "@ggr/domain/achievements/ratings";
import type { Achievement } from "@ggr/domain/content/achievement";
import type { TFunction } from "i18next";

type Translate = TFunction<"achievements">;

export function difficultyWords(t: Translate, value: number): string {
  return t("outOf", { value, most: HARDEST });
}

/** "PC · Difficulty 3 / 10 · 2 h", without what is unknown. */
export function factWords(t: Translate, { platform, difficulty, hours }: Achievement): string {
  const facts = [
    t(`platform.${platform}`),
    difficulty !== null && t("difficultyOf", { value: difficultyWords(t, difficulty) }),
    hours !== null && t("hours", { value: hours }),
  ];
  return facts.filter(Boolean).join(" · ");
}
