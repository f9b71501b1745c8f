export const timetableRoutes = {};
