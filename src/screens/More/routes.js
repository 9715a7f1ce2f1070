export const moreRoutes = [];
