export const sequencesRoutes = [];
