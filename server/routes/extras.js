export const extrasRoutes = [];
