/** Hears what the app's other tabs write to storage. */
export function onWriteElsewhere(listener: (key: string, value: string | null) => void): void {
  window.addEventListener("storage", ({ key, newValue }) => {
    if (key) listener(key, newValue);
  });
}
