import type { View } from "react-native";

/** A ref for decoration. On phones `aria-hidden` already keeps focus out of it. */
export function inert(_view: View | null): void {}
