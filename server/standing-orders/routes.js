export function standingOrderRoutes() {}
