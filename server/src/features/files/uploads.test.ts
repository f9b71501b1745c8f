import { MINUTE_MS } from '@tuition/core/common';
import { MAX_FILE_BYTES } from '@tuition/core/files';
import {
  addActiveStudent,
  createClassroom,
  createWorksheetPdf,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const pdf = await createWorksheetPdf();

function createUpload(user, workspaceId, fields = {}) {
  return user.api.files.createUpload({
    workspaceId,
    name: 'notes.pdf',
    mime: 'application/pdf',
    sizeBytes: pdf.buffer.length,
    ...fields,
  });
}

async function putBytes(ticket, body) {
  return (await fetch(server.url + ticket.uploadPath, { method: 'PUT', body })).status;
}

test('a download returns the uploaded bytes under the original name', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const fileId = await uploadFile(owner, workspaceId, { ...pdf, name: 'गणित "नोट्स".pdf' });
  const { body } = await owner.api.files.download({ workspaceId, fileId });
  expect(body.name).toBe('गणित "नोट्स".pdf');
  expect(Buffer.from(await body.arrayBuffer())).toEqual(pdf.buffer);
});

test('a full volume answers 503, so that the app retries the upload', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const ticket = await createUpload(owner, workspaceId);
  const spy = vi
    .spyOn(server.standIns.fileStore, 'writeObject')
    .mockRejectedValueOnce(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
  onTestFinished(() => spy.mockRestore());
  expect([await putBytes(ticket, pdf.buffer), await putBytes(ticket, pdf.buffer)]).toEqual([503, 204]);
});

test('a second process refuses other bytes for an upload that is being stored', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const ticket = await createUpload(owner, workspaceId);
  const peer = await server.startPeer();
  const otherBytes = Buffer.concat([pdf.buffer.subarray(0, -1), Buffer.from('x')]);
  let peerStatus;
  const spy = vi
    .spyOn(server.standIns.fileStore, 'writeObject')
    .mockImplementationOnce(async (_key, body) => {
      body.destroy();
      peerStatus = (await fetch(peer.url + ticket.uploadPath, { method: 'PUT', body: otherBytes })).status;
    });
  onTestFinished(() => spy.mockRestore());
  expect([await putBytes(ticket, pdf.buffer), peerStatus]).toEqual([204, 410]);
});

test('the stored type comes from the bytes', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const fileId = await uploadFile(owner, workspaceId, { ...pdf, mimeType: 'image/png' });
  expect((await owner.api.files.download({ workspaceId, fileId })).headers['content-type']).toBe(
    'application/pdf',
  );
});

test('HTML that is declared as a PDF is refused', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const html = Buffer.from(`<html>${'x'.repeat(500_000)}</html>`);
  expect(await putBytes(await createUpload(owner, workspaceId, { sizeBytes: html.length }), html)).toBe(415);
});

test('a body larger than declared is refused', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  expect(await putBytes(await createUpload(owner, workspaceId, { sizeBytes: 10 }), pdf.buffer)).toBe(400);
});

test('a file over 25 MB is refused before it is sent', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  await expect(createUpload(owner, workspaceId, { sizeBytes: MAX_FILE_BYTES + 1 })).rejects.toThrow(
    'at most 25 MB',
  );
});

test('an upload URL expires after fifteen minutes and can be renewed', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const ticket = await createUpload(owner, workspaceId);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect(await putBytes(ticket, pdf.buffer)).toBe(410);
  expect(
    await putBytes(await owner.api.files.renewUpload({ workspaceId, fileId: ticket.fileId }), pdf.buffer),
  ).toBe(204);
});

test('parallel uploads cannot pass the quota', async () => {
  const { owner, workspaceId } = await createClassroom(server);
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => createUpload(owner, workspaceId, { sizeBytes: MAX_FILE_BYTES })),
  );
  // 1,024 MB holds forty files of 25 MB.
  expect(results.filter((result) => result.reason?.code === 'PLAN_LIMIT')).toHaveLength(10);
});

async function submitPdf() {
  const classroom = await createClassroom(server);
  const [student, classmate] = await Promise.all([addActiveStudent(classroom), addActiveStudent(classroom)]);
  const { id: contentId } = await classroom.owner.api.content.create({
    ...classroom.params,
    type: 'assignment',
    title: 'Essay',
  });
  const fileId = await uploadFile(student, classroom.workspaceId, pdf);
  await student.api.submissions.submit({ ...student.params, contentId, fileIds: [fileId] });
  return { workspaceId: classroom.workspaceId, classmate, contentId, fileId };
}

test("a student cannot download a classmate's submission", async () => {
  const { workspaceId, classmate, fileId } = await submitPdf();
  await expect(classmate.api.files.download({ workspaceId, fileId })).rejects.toMatchObject({ status: 404 });
});

test("a student cannot attach a classmate's file", async () => {
  const { classmate, contentId, fileId } = await submitPdf();
  await expect(
    classmate.api.submissions.submit({ ...classmate.params, contentId, fileIds: [fileId] }),
  ).rejects.toThrow('An attachment is missing');
});
