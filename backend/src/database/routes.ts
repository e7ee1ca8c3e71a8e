export function databaseRoutes(): void {}
