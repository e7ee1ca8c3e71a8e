import { AccessibilityInfo } from "react-native";

/** iOS has no live regions, and Android's say nothing when they first appear. */
export const HAS_LIVE_REGIONS: boolean = false;

/**
 * Has the screen reader say something that no text on screen says. Text that is on screen
 * announces itself with `aria-live`. Urgent words interrupt; others wait their turn.
 */
export function announce(words: string, urgent = false): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: !urgent });
}
