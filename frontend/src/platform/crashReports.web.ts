/** Crashlytics has no web version, so a fault goes to the console. */
export function reportFault(error: unknown): void {
  console.error(error);
}
