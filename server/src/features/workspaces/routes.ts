import { attempt } from 'es-toolkit';
import { getCollection, workspaceCollection } from '../../access';
import { createFieldError } from '../../errors';
import { emitEvent } from '../../events';
import { accountApi, publicApi, staffApi } from '../../http';
import { createImageResponse } from '../../http/createImageResponse';
import { publishChange } from '../../realtime';
import { createWorkspace } from './createWorkspace';
import { deleteWorkspace } from './deletion';
import { openLogo, setLogo } from './logo';

function isKnownTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  // Intl also accepts offsets and ignores case. MongoDB and calendar apps need the exact name.
  return !error && /^[A-Z][a-z]+(\/[A-Z][a-z][\w-]*)+$/.test(timeZone);
}

export const workspacesRoutes = {
  create: accountApi.workspaces.create.handler(async ({ context, input }) => ({
    id: await createWorkspace(context, input),
  })),

  getSettings: staffApi.workspaces.getSettings.handler(({ context }) => context.workspace),

  updateSettings: staffApi.workspaces.updateSettings.handler(async ({ context, input }) => {
    const { name, city, timeZone } = input;
    if (!isKnownTimeZone(timeZone)) throw createFieldError('timeZone', 'workspaces.unknownTimeZone');
    await getCollection(context, workspaceCollection).updateOne({}, { $set: { name, city, timeZone } });
    if (timeZone !== context.workspace.timeZone) await emitEvent(context, 'timeZoneChanged', {});
    publishChange(context, [`staff:${input.workspaceId}`], ['account', 'workspaces', 'home', 'timetable']);
  }),

  setLogo: staffApi.workspaces.setLogo.handler(({ context, input }) => setLogo(context, input.fileId)),

  downloadLogo: publicApi.workspaces.downloadLogo.handler(async ({ context, input }) =>
    createImageResponse('logo.jpg', await openLogo(context, input)),
  ),

  delete: staffApi.workspaces.delete.handler(({ context, input }) =>
    deleteWorkspace(context, input.confirmedName),
  ),
};
