export function communityRoutes(): void {}
