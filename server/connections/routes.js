export function connectionRoutes() {}
