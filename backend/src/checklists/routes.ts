export function checklistRoutes(): void {}
