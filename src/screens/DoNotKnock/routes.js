export const doNotKnockRoutes = [];
