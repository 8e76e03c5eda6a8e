export const remindersRoutes = [];
