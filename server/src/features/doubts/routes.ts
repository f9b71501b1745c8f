export const doubtsRoutes = {};
