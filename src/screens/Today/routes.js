export const todayRoutes = [];
