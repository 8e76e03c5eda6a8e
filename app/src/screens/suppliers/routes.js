export const suppliersRoutes = [];
