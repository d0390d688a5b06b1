export const guidebookRoutes = [];
