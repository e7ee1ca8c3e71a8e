export const HAS_LIVE_REGIONS: boolean = true;

type Notifier = { ariaNotify?(words: string, options: { priority: "high" | "normal" }): void };

export function announce(words: string, urgent = false): void {
  (document as Notifier).ariaNotify?.(words, { priority: urgent ? "high" : "normal" });
}
