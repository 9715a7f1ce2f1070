export const callsRoutes = [];
