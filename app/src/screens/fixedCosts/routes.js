export const fixedCostsRoutes = [];
