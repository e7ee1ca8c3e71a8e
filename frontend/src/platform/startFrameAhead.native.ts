/** A WebView that is on no screen would hold memory that a phone has better uses for. */
export function startFrameAhead(_html: string): void {}
