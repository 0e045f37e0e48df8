export function pushRoutes() {}
