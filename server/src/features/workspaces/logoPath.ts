import type { WorkspaceDocument } from '../../access';

/** The path of `workspaces.downloadLogo`, or null when the workspace has no logo. */
export function buildLogoPath({ _id, logoFileId }: WorkspaceDocument): string | null {
  return logoFileId ? `/api/workspaces/${_id}/logo/${logoFileId}` : null;
}
