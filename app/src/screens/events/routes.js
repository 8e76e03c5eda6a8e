export const eventsRoutes = [];
