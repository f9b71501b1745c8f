export const workspaceExport = {};
