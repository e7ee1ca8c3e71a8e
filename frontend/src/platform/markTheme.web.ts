/** Tamagui's colours hang on this class, also for dialogs, which are drawn outside their screen. */
export function markTheme(theme: string): () => void {
  const { classList } = document.documentElement;
  classList.add(`t_${theme}`);
  return () => classList.remove(`t_${theme}`);
}
