import type { View } from "react-native";

/** A ref for decoration: the keyboard skips whatever is inside. */
export function inert(view: View | null): void {
  if (view) (view as unknown as HTMLElement).inert = true;
}
