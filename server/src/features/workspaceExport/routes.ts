export const workspaceExportRoutes = {};
