import type { Message } from '@tuition/core/i18n';
import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import {
  getErrorMessage,
  hasErrorCode,
  isTransientError,
  type ApiClient,
  type RouteInput,
  type RouteName,
} from '../api';
import type { FileStorage } from '../ports/FileStorage';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { uploadLocalFile, type LocalFile } from './transferFiles';

export interface OutboxRequest<Name extends RouteName = RouteName> {
  route: Name;
  input: RouteInput<Name> & { workspaceId: string };
  /** Uploaded first. Their ids are appended to the input's `fileIds`. The outbox deletes them once sent. */
  files?: LocalFile[];
  /** Names the item in a list of unsent work. */
  label: Message;
}

export interface OutboxItem<Name extends RouteName = RouteName> extends Required<OutboxRequest<Name>> {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  queuedAt: string;
  /** `refused` items are not retried until the user asks. */
  state: 'waiting' | 'refused';
  /** Why the last attempt failed. */
  problem: Message | null;
}

interface OutboxDependencies {
  userId: string;
  client: ApiClient;
  storage: KeyValueStore;
  fileStorage: FileStorage;
  /** Awaited before a sent item is removed, so that the screen never shows neither the item nor its result. */
  onSent: () => Promise<void>;
}

/** One account's durable queue of writes. Each item has its own storage key, so two tabs cannot overwrite each other. */
export class Outbox {
  readonly store = createStore<{ items: OutboxItem[]; sending: { itemId: string; progress: number } | null }>(
    () => ({ items: [], sending: null }),
  );
  private readonly keyPrefix: string;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.keyPrefix = `outbox:v1:${dependencies.userId}:`;
  }

  /** Resolves once the item is on disk. Sending continues in the background. */
  async enqueueItem<Name extends RouteName>(request: OutboxRequest<Name>): Promise<void> {
    await this.dependencies.storage.runExclusive(`${this.keyPrefix}enqueue`, async () => {
      const sequence = ((await this.loadItems()).at(-1)?.sequence ?? 0) + 1;
      const item: OutboxItem<Name> = {
        ...request,
        files: request.files ?? [],
        id: nanoid(),
        sequence,
        queuedAt: new Date().toISOString(),
        state: 'waiting',
        problem: null,
      };
      await this.saveItem(item);
    });
    void this.sendWaitingItems();
  }

  async retryItem(item: OutboxItem): Promise<void> {
    await this.saveItem({ ...item, state: 'waiting', problem: null });
    void this.sendWaitingItems();
  }

  /** With `keepsFiles`, the caller takes over the item's files, for example to edit and queue it again. */
  async removeItem(item: Pick<OutboxItem, 'id' | 'files'>, { keepsFiles = false } = {}): Promise<void> {
    const { storage, fileStorage } = this.dependencies;
    await storage.removeItem(this.keyPrefix + item.id);
    await this.loadItems();
    if (!keepsFiles) await Promise.all(item.files.map((file) => fileStorage.deleteFiles(file.key)));
  }

  /** Sends in order. It stops at the first item that cannot reach the server, and skips one that is refused. */
  sendWaitingItems(): Promise<void> {
    return this.dependencies.storage.runExclusive(`${this.keyPrefix}send`, async () => {
      for (const item of await this.loadItems()) {
        if (item.state !== 'waiting') continue;
        try {
          await this.sendItem(item);
        } catch (error) {
          if (isTransientError(error) || hasErrorCode(error, 'UNAUTHORIZED', 'TOO_MANY_REQUESTS')) return;
          const state = hasErrorCode(error, 'STORAGE_FULL') ? 'waiting' : 'refused';
          await this.saveItem({ ...item, state, problem: getErrorMessage(error) });
        } finally {
          this.store.setState({ sending: null });
        }
      }
    });
  }

  async loadItems(): Promise<OutboxItem[]> {
    const { storage } = this.dependencies;
    const values = await Promise.all(
      (await storage.listKeys(this.keyPrefix)).map((key) => storage.getItem(key)),
    );
    const items = values.flatMap((value) => (value === null ? [] : [JSON.parse(value) as OutboxItem]));
    items.sort((first, second) => first.sequence - second.sequence);
    this.store.setState({ items });
    return items;
  }

  private async saveItem<Name extends RouteName>(item: OutboxItem<Name>): Promise<void> {
    await this.dependencies.storage.setItem(this.keyPrefix + item.id, JSON.stringify(item));
    await this.loadItems();
  }

  private async uploadFiles(item: OutboxItem): Promise<string[]> {
    const fileIds: string[] = [];
    for (const [index, file] of item.files.entries()) {
      const fileId = await uploadLocalFile({
        ...this.dependencies,
        workspaceId: item.input.workspaceId,
        file,
        onReserved: async (reservedId) => {
          file.fileId = reservedId;
          await this.saveItem(item);
        },
        onProgress: (fraction) =>
          this.store.setState({
            sending: { itemId: item.id, progress: (index + fraction) / item.files.length },
          }),
      });
      fileIds.push(fileId);
    }
    return fileIds;
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const uploadedIds = await this.uploadFiles(item);
    const { fileIds = [] } = item.input as { fileIds?: string[] };
    const input =
      uploadedIds.length > 0 ? { ...item.input, fileIds: [...fileIds, ...uploadedIds] } : item.input;
    await this.dependencies.client.callRoute(item.route, input, item.id);
    await this.dependencies.onSent();
    await this.removeItem(item);
  }
}
