export function updateRoutes(): void {}
