export const knockRoutes = [];
