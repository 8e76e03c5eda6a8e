export const purchasesRoutes = [];
