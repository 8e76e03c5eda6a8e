export const compositionsRoutes = [];
