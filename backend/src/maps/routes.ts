export function mapRoutes(): void {}
