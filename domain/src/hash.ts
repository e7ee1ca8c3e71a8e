/** FNV-1a: a quick, stable 32-bit number for a part of a string. Not for anything secret. */
export function hashPart(text: string, start: number, end: number): number {
  let hash = 0x811c9dc5;
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export function hashText(text: string): number {
  return hashPart(text, 0, text.length);
}
