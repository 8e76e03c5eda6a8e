export const exportsRoutes = [];
