export const tipRoutes = [];
