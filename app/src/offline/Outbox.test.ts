import { ORPCError } from '@orpc/client';
import { STATUS_BY_ERROR_CODE } from '@tuition/core/common';
import { createMemoryDevice } from '@tuition/dev/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NetworkError } from '../api/errors';
import { Outbox } from './Outbox';

const ROUTE = 'doubts.ask';

function createApiError(code, key = 'errors.unexpected') {
  return new ORPCError(code, { status: STATUS_BY_ERROR_CODE[code], data: { message: { key } } });
}

/** Applies each idempotency key once. `interceptStep` runs before a step, and again before its reply. */
class FakeServer {
  posts = [];
  /** The local key of each upload, or null while it is only reserved. */
  uploadsById = new Map();
  transferCount = 0;
  interceptStep: (step: string) => unknown = () => {};
  #reservationCount = 0;
  #requestsByKey = new Map();

  async callRoute(route, input, idempotencyKey) {
    await this.interceptStep(route);
    const response = this.#handleRoute(route, input, idempotencyKey);
    await this.interceptStep(`${route} reply`);
    return response;
  }

  async uploadFile(key, fileId) {
    await this.interceptStep('transfer');
    if (!this.uploadsById.has(fileId))
      return { status: 404, body: JSON.stringify(createApiError('NOT_FOUND')) };
    this.uploadsById.set(fileId, key);
    this.transferCount++;
    await this.interceptStep('transfer reply');
    return { status: 204, body: '' };
  }

  #handleRoute(route, input, idempotencyKey) {
    if (route === ROUTE) return this.#savePost(input, idempotencyKey);
    const fileId = input.fileId ?? `file-${this.#reservationCount++}`;
    if (route === 'files.createUpload') this.uploadsById.set(fileId, null);
    if (!this.uploadsById.has(fileId)) throw createApiError('NOT_FOUND');
    return { fileId, uploadPath: this.uploadsById.get(fileId) ? null : fileId };
  }

  #savePost(input, idempotencyKey) {
    const { text, fileIds = [] } = input;
    const earlierRequest = this.#requestsByKey.get(idempotencyKey);
    if (earlierRequest === JSON.stringify(input)) return;
    if (earlierRequest) throw createApiError('CONFLICT');
    if (text.startsWith('refused')) throw createApiError('FORBIDDEN', 'errors.forbidden');
    const pages = fileIds.map((fileId) => this.uploadsById.get(fileId));
    if (!pages.every(Boolean)) throw createApiError('GONE');
    this.#requestsByKey.set(idempotencyKey, JSON.stringify(input));
    this.posts.push({ text, pages });
  }
}

function throwNetworkError() {
  throw new NetworkError('No response');
}

/** A phone on which `asha` is signed in, and that starts offline. */
function createPhone() {
  const device = createMemoryDevice();
  const server = new FakeServer();
  const session = { userId: 'asha' };
  server.interceptStep = throwNetworkError;

  function openOutbox(userId = 'asha') {
    return new Outbox({
      userId,
      storage: device.storage,
      fileStorage: { ...device.fileStorage, uploadFile: (key, url) => server.uploadFile(key, url) },
      client: { serverUrl: '', callRoute: (...request) => server.callRoute(...request) },
      sessionStore: { readSession: async () => session },
      onSent: async () => {},
    });
  }
  const outbox = openOutbox();

  function buildRequest(text, pageCount = 0) {
    const files = Array.from({ length: pageCount }, (_, index) => ({
      key: `asha/unsent/${text}-${index}.jpg`,
    }));
    for (const { key } of files) device.addFile(key);
    return {
      route: ROUTE,
      input: { workspaceId: 'workspace', text },
      files,
      label: { key: 'offline.title' },
    };
  }

  return {
    device,
    server,
    session,
    outbox,
    openOutbox,
    buildRequest,
    async queuePost(text, pageCount = 0) {
      await outbox.enqueueItem(buildRequest(text, pageCount));
      await outbox.sendWaitingItems();
    },
    /** Sends while `interceptStep` replaces the offline network. */
    sendItems(interceptStep = (_step) => {}, sender = outbox) {
      server.interceptStep = interceptStep;
      return sender.sendWaitingItems();
    },
    listPostTexts: () => server.posts.map((post) => post.text),
  };
}

function failStep(failingStep, error = new NetworkError('No response')) {
  return (step) => {
    if (step === failingStep) throw error;
  };
}

test('items that were queued before the app was killed are sent in order', async () => {
  const phone = createPhone();
  for (const text of ['first', 'second', 'third']) await phone.queuePost(text);
  await phone.sendItems(undefined, phone.openOutbox());
  expect(phone.listPostTexts()).toEqual(['first', 'second', 'third']);
});

test('a sent item leaves nothing on the device', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 2);
  await phone.sendItems();
  expect(await phone.outbox.loadItems()).toEqual([]);
  expect(phone.device.listFileKeys()).toEqual([]);
});

test('an item whose reply was lost takes effect once', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 1);
  await phone.sendItems(failStep(`${ROUTE} reply`));
  await phone.sendItems();
  expect(phone.listPostTexts()).toEqual(['work']);
  expect(await phone.outbox.loadItems()).toEqual([]);
});

test('an item whose reply was lost counts as sent although its files were deleted since', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 1);
  await phone.sendItems(failStep(`${ROUTE} reply`));
  phone.server.uploadsById.clear();
  await phone.sendItems();
  expect(await phone.outbox.loadItems()).toEqual([]);
});

test('a page that has arrived is not uploaded again', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 3);
  await phone.sendItems(failStep('transfer reply'));
  await phone.sendItems();
  expect(phone.server.transferCount).toBe(3);
});

test('pages that the server deleted as abandoned are uploaded again', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 1);
  await phone.sendItems(failStep(ROUTE));
  phone.server.uploadsById.clear();
  await phone.sendItems();
  expect(phone.server.posts).toEqual([{ text: 'work', pages: ['asha/unsent/work-0.jpg'] }]);
});

test('a refused item does not block the next', async () => {
  const phone = createPhone();
  await phone.queuePost('refused');
  await phone.queuePost('accepted');
  await phone.sendItems();
  expect(phone.listPostTexts()).toEqual(['accepted']);
});

test('a refused item keeps its pages and records the reason', async () => {
  const phone = createPhone();
  await phone.queuePost('refused', 1);
  await phone.sendItems();
  expect(await phone.outbox.loadItems()).toMatchObject([
    { state: 'refused', problem: { key: 'errors.forbidden' } },
  ]);
  expect(phone.device.listFileKeys()).toHaveLength(1);
});

test('a refused item is sent again only when the user retries it', async () => {
  const phone = createPhone();
  await phone.queuePost('work');
  await phone.sendItems(failStep(ROUTE, createApiError('FORBIDDEN')));
  await phone.sendItems();
  expect(phone.listPostTexts()).toEqual([]);
  await phone.outbox.retryItem((await phone.outbox.loadItems())[0]);
  await phone.sendItems();
  expect(phone.listPostTexts()).toEqual(['work']);
});

test.each(['UNAUTHORIZED', 'TOO_MANY_REQUESTS', 'SERVICE_UNAVAILABLE', 'STORAGE_FULL'])(
  'an item keeps waiting after %s',
  async (code) => {
    const phone = createPhone();
    await phone.queuePost('work', 1);
    await phone.sendItems(failStep('files.createUpload', createApiError(code)));
    expect(await phone.outbox.loadItems()).toMatchObject([{ state: 'waiting' }]);
  },
);

test('a full quota does not hold back an item without files', async () => {
  const phone = createPhone();
  await phone.queuePost('photo', 1);
  await phone.queuePost('text');
  await phone.sendItems(failStep('files.createUpload', createApiError('STORAGE_FULL')));
  expect(phone.listPostTexts()).toEqual(['text']);
});

test('two tabs make one request for one item', async () => {
  const phone = createPhone();
  await phone.queuePost('work');
  const steps = [];
  const recordStep = (step) => steps.push(step);
  await Promise.all([phone.sendItems(recordStep), phone.sendItems(recordStep, phone.openOutbox())]);
  expect(steps).toEqual([ROUTE, `${ROUTE} reply`]);
});

test("another account does not see the first account's items", async () => {
  const phone = createPhone();
  await phone.queuePost('work');
  expect(await phone.openOutbox('bala').loadItems()).toEqual([]);
});

test('a tab that missed a change of account sends nothing', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 1);
  phone.session.userId = 'bala';
  const steps = [];
  await phone.sendItems((step) => steps.push(step));
  expect(steps).toEqual([]);
});

test('an item that is discarded during its upload is neither sent nor stored again', async () => {
  const phone = createPhone();
  await phone.queuePost('work', 1);
  const [item] = await phone.outbox.loadItems();
  await phone.sendItems((step) => step === 'transfer' && phone.outbox.removeItem(item));
  expect(phone.listPostTexts()).toEqual([]);
  expect(await phone.outbox.loadItems()).toEqual([]);
});

test('under any faults, from two tabs, every accepted item arrives once, in order and with its pages', async () => {
  const postArbitrary = fc.record({ pageCount: fc.nat(3), isRefused: fc.boolean(), tabIndex: fc.nat(1) });
  const faultsArbitrary = fc.array(fc.constantFrom('none', 'none', 'network', 'unavailable'), {
    maxLength: 80,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.array(postArbitrary, { maxLength: 6 }), faultsArbitrary, async (posts, faults) => {
      const phone = createPhone();
      const tabs = [phone.outbox, phone.openOutbox()];
      const remainingFaults = [...faults];
      phone.server.interceptStep = () => {
        const fault = remainingFaults.shift();
        if (fault === 'network') throwNetworkError();
        if (fault === 'unavailable') throw createApiError('SERVICE_UNAVAILABLE');
      };

      const expectedPosts = [];
      for (const [index, { pageCount, isRefused, tabIndex }] of posts.entries()) {
        const request = phone.buildRequest(`${isRefused ? 'refused' : 'accepted'}${index}`, pageCount);
        await tabs[tabIndex].enqueueItem(request);
        if (!isRefused)
          expectedPosts.push({ text: request.input.text, pages: request.files.map((file) => file.key) });
      }
      for (let attempt = 0; attempt <= faults.length / 2; attempt++)
        await Promise.all(tabs.map((tab) => tab.sendWaitingItems()));

      expect(phone.server.posts).toEqual(expectedPosts);
      expect(await phone.outbox.loadItems()).toHaveLength(posts.length - expectedPosts.length);
    }),
  );
});
