export const dashboardRoutes = [];
