export const operatorRoutes = [];
