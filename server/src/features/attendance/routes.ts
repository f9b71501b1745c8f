export const attendanceRoutes = {};
