export const studentsRoutes = {};
