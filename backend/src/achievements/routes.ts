export function achievementRoutes(): void {}
