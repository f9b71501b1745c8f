import { dehydrate } from '@tanstack/react-query';
import { DAY_MS } from '@tuition/core/common';
import { createMemoryDevice } from '@tuition/dev/testing';
import { expect, test } from 'vitest';
import { MAX_DOWNLOADS_BYTES, trimDownloads } from './downloads';
import { lockCachedContent } from './lockCachedContent';
import { createQueryClient, MAX_CACHE_CHARACTERS, serializeCache } from './queryCache';
import { deleteOrphanedFiles } from './unsentFiles';

const ENROLMENT = { workspaceId: 'sunrise', batchId: 'maths', studentId: 'aarav' };
const CONTENT_KEY = ['content', 'getForStudent', { ...ENROLMENT, contentId: 'notes' }];

function createAccount() {
  const device = { ...createMemoryDevice(), userId: 'asha' };
  const queryClient = createQueryClient(device);
  const syncAccess = (access = {}) =>
    lockCachedContent(device, queryClient, {
      memberships: [],
      activeEnrolments: [],
      checkedAt: Date.now(),
      ...access,
    });
  return { device, queryClient, syncAccess };
}

function listPersistedKeys(queryClient) {
  const { clientState } = JSON.parse(serializeCache({ clientState: dehydrate(queryClient) }));
  return clientState.queries.map((query) => query.queryKey);
}

test('the persisted cache keeps the newest queries that fit its limit', () => {
  const { queryClient } = createAccount();
  for (const updatedAt of [3, 1, 4, 2])
    queryClient.setQueryData([updatedAt], 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4), { updatedAt });
  expect(listPersistedKeys(queryClient)).toEqual([[4], [3]]);
});

test('the account stays in a full cache, however old it is', () => {
  const { queryClient } = createAccount();
  const largeData = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.6);
  queryClient.setQueryData(['account'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['students'], largeData, { updatedAt: 2 });
  expect(listPersistedKeys(queryClient)).toEqual([['account']]);
});

test('the oldest downloads are deleted when the downloads pass their limit', async () => {
  const { device, queryClient } = createAccount();
  for (const savedAt of [2, 1, 3])
    device.addFile(`asha/downloads/${savedAt}`, { savedAt, sizeBytes: MAX_DOWNLOADS_BYTES / 2 });
  await trimDownloads(device, queryClient);
  expect(device.listFileKeys()).toEqual(['asha/downloads/2', 'asha/downloads/3']);
});

test('a picked file is deleted once it is a day old and no draft or outbox item has it', async () => {
  const { device } = createAccount();
  const savedAt = Date.now() - 2 * DAY_MS;
  for (const name of ['drafted', 'queued', 'orphaned']) device.addFile(`asha/unsent/${name}`, { savedAt });
  device.addFile('asha/unsent/recent');
  await device.storage.setItem('draft:v1:asha:essay', '{"pages":[{"key":"asha/unsent/drafted"}]}');
  await device.storage.setItem('outbox:v1:asha:item', '{"files":[{"key":"asha/unsent/queued"}]}');
  await deleteOrphanedFiles(device);
  expect(device.listFileKeys()).toEqual(['asha/unsent/drafted', 'asha/unsent/queued', 'asha/unsent/recent']);
});

test.each([
  { situation: 'the enrolment is active', access: { activeEnrolments: [ENROLMENT] }, isKept: true },
  { situation: 'no enrolment is active', access: {}, isKept: false },
  {
    situation: 'only another batch is active',
    access: { activeEnrolments: [{ ...ENROLMENT, batchId: 'physics' }] },
    isKept: false,
  },
  {
    situation: 'only a sibling is active',
    access: { activeEnrolments: [{ ...ENROLMENT, studentId: 'diya' }] },
    isKept: false,
  },
  { situation: 'it was fetched after the check began', access: { checkedAt: 0 }, isKept: true },
])('cached content is kept ($isKept) when $situation', async ({ access, isKept }) => {
  const { queryClient, syncAccess } = createAccount();
  queryClient.setQueryData(CONTENT_KEY, { title: 'Notes' });
  await syncAccess(access);
  expect(queryClient.getQueryData(CONTENT_KEY) !== undefined).toBe(isKept);
});

test("locking deletes the content's attachments and no other download", async () => {
  const { device, queryClient, syncAccess } = createAccount();
  queryClient.setQueryData(CONTENT_KEY, { attachments: [{ id: 'worksheet' }] });
  device.addFile('asha/downloads/worksheet.full.pdf');
  device.addFile('asha/downloads/receipt.full.pdf');
  await syncAccess();
  expect(device.listFileKeys()).toEqual(['asha/downloads/receipt.full.pdf']);
});

test('an expired student keeps their cached home', async () => {
  const { queryClient, syncAccess } = createAccount();
  queryClient.setQueryData(['home', 'getStudentHome', null], { profiles: [] });
  await syncAccess();
  expect(queryClient.getQueryData(['home', 'getStudentHome', null])).toEqual({ profiles: [] });
});
