/** A phone has the whole app installed. */
export async function keepAppOffline(_withMaps: boolean): Promise<void> {}
