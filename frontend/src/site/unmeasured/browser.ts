/** What the web's platform files would ask of a browser as they load. */

/** Addresses stay relative, so one drawing serves whatever name the website is reached by. */
export const SERVER_ADDRESS = "";

export function onWriteElsewhere(): void {}
