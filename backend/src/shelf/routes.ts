export function shelfRoutes(): void {}
