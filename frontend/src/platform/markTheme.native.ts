/** On phones Tamagui takes its colours from React's context alone. */
export function markTheme(_theme: string): () => void {
  return () => {};
}
