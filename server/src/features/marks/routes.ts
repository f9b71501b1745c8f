export const marksRoutes = {};
