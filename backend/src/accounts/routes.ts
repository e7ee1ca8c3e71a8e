export function accountRoutes(): void {}
