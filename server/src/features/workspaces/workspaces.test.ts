import {
  addActiveStudent,
  createClassroom,
  createInstitute,
  createNotebookPhoto,
  createWorksheetPdf,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function uploadLogo({ owner, workspaceId }, file) {
  await owner.api.workspaces.setLogo({ workspaceId, fileId: await uploadFile(owner, workspaceId, file) });
  return server.url + (await owner.api.account.get()).memberships[0].logoPath;
}

test('new settings reach the account', async () => {
  const { owner, workspaceId } = await createInstitute(server);
  await owner.api.workspaces.updateSettings({
    workspaceId,
    name: 'Apex',
    city: 'Dubai',
    timeZone: 'Asia/Dubai',
  });
  expect((await owner.api.account.get()).memberships).toMatchObject([
    { workspaceName: 'Apex', utcOffsetMinutes: 240 },
  ]);
});

test.each(['Asia/Atlantis', '+05:30', 'asia/kolkata', 'IST'])(
  'the time zone %j is refused',
  async (timeZone) => {
    const { owner, workspaceId } = await createInstitute(server);
    await expect(
      owner.api.workspaces.updateSettings({ workspaceId, name: 'Apex', city: 'Kota', timeZone }),
    ).rejects.toThrow('Choose a time zone');
  },
);

test('one account owns at most ten workspaces', async () => {
  const { owner } = await createInstitute(server);
  for (let index = 1; index < 10; index++) await owner.api.workspaces.create({ name: 'Apex', city: 'Kota' });
  await expect(owner.api.workspaces.create({ name: 'Apex', city: 'Kota' })).rejects.toThrow('up to 10');
});

test('the logo is served without a session, and may be cached', async () => {
  const { headers } = await fetch(
    await uploadLogo(await createInstitute(server), await createNotebookPhoto()),
  );
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toMatch(/^private, max-age/);
});

test('the logo’s route serves no other file of the workspace', async () => {
  const { owner, workspaceId } = await createInstitute(server);
  const fileId = await uploadFile(owner, workspaceId, await createNotebookPhoto());
  await expect(server.anonymousApi.workspaces.downloadLogo({ workspaceId, fileId })).rejects.toMatchObject({
    status: 404,
  });
});

test('a PDF cannot be the logo', async () => {
  await expect(uploadLogo(await createInstitute(server), await createWorksheetPdf())).rejects.toMatchObject({
    status: 415,
  });
});

test('deleting needs the workspace’s name', async () => {
  const { owner, workspaceId } = await createInstitute(server);
  await expect(owner.api.workspaces.delete({ workspaceId, confirmedName: 'Sunrise' })).rejects.toThrow(
    'not the workspace’s name',
  );
});

test('a deleted workspace is gone for its students before the job runs', async () => {
  const classroom = await createClassroom(server);
  const { api, params } = await addActiveStudent(classroom);
  await classroom.owner.api.workspaces.delete({
    workspaceId: classroom.workspaceId,
    confirmedName: ' sunrise classes',
  });
  expect((await api.account.get()).students).toEqual([]);
  expect((await api.home.getStudentHome()).profiles).toEqual([]);
  await expect(api.batches.getForStudent(params)).rejects.toMatchObject({ status: 404 });
  await expect(api.joining.preview({ code: classroom.joinCode })).rejects.toMatchObject({ status: 404 });
});
