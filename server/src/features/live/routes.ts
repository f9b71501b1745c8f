export const liveRoutes = {};
