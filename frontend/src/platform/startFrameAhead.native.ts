/** A WebView that is on no screen would hold memory that a phone has better uses for. */
export async function startFrameAhead(_html: string, _readFonts: () => unknown): Promise<void> {}
