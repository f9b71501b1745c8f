export const workspaceExportContract = {};
