/** Only the website has a page from the server to take over from. */
export function takeOver(_isLoading: (scrolled: boolean) => boolean): void {}
