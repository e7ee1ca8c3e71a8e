export function billingRoutes(): void {}
