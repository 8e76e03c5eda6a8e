export const setupRoutes = [];
