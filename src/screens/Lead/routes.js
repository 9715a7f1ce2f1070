export const leadRoutes = [];
