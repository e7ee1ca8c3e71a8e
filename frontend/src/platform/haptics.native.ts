import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** A tick is felt more than an untick. A phone without a motor simply stays still. */
export function feelTick(found: boolean): void {
  impactAsync(found ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(() => {});
}
