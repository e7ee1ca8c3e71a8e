interface KeyPress {
  key: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
}

/** Which way a key turns the page. With a modifier, an arrow belongs to the browser. */
export function turnOfKey({ key, altKey, ctrlKey, metaKey, shiftKey }: KeyPress): 1 | -1 | null {
  if (altKey || ctrlKey || metaKey || shiftKey) return null;
  return key === "ArrowRight" ? 1 : key === "ArrowLeft" ? -1 : null;
}
