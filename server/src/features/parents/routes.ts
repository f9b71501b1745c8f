export const parentsRoutes = {};
