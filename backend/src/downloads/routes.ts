export function downloadRoutes(): void {}
