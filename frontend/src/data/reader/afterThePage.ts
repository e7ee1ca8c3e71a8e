/**
 * For an effect whose work draws other screens again. Effects run before the frame hears of a
 * turn, so this lets the page go first. It returns the effect's clean-up.
 */
export function afterThePage(job: () => void): () => void {
  const timer = setTimeout(job);
  return () => clearTimeout(timer);
}
