import type { Message } from '@tuition/core/i18n';
import { isEqual } from 'es-toolkit';
import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/createApiClient';
import { getErrorMessage, hasErrorCode, isTransientError } from '../api/errors';
import type { RouteInput, RouteName } from '../api/routes';
import type { SessionStore } from '../ports/SessionStore';
import type { AccountStorage } from './accountStorage';
import { getOutboxKeyPrefix } from './storageKeys';
import { uploadLocalFile, type LocalFile } from './transferFiles';
import { releaseFiles } from './unsentFiles';

export interface OutboxRequest<Name extends RouteName = RouteName> {
  route: Name;
  input: RouteInput<Name> & { workspaceId: string };
  /** Uploaded first. Their ids are appended to the input's `fileIds`. The outbox deletes them once sent. */
  files?: LocalFile[];
  /** Names the item in the list of unsent work. */
  label: Message;
  /** The URL path of the screen on which the item can be edited. */
  screenPath?: string;
  /** Set for a frequent write whose result the screen already shows, so that sending it refetches nothing. */
  skipsRefresh?: boolean;
}

export interface OutboxItem<Name extends RouteName = RouteName> extends OutboxRequest<Name> {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  queuedAt: string;
  files: LocalFile[];
  /** Set once every file has arrived, so that a repeated request is identical to the first. */
  uploadedFileIds?: string[];
  /** `refused` items are not retried until the user asks. */
  state: 'waiting' | 'refused';
  /** Why the server did not accept the last attempt. */
  problem: Message | null;
}

interface OutboxDependencies extends AccountStorage {
  client: ApiClient;
  sessionStore: Pick<SessionStore, 'readSession'>;
  /** Awaited before a sent item is removed, so that the screen always shows the item or its result. */
  onSent: () => Promise<void>;
}

/** One account's durable queue of writes. Each item has its own storage key, so two tabs cannot overwrite each other. */
export class Outbox {
  readonly store = createStore<{ items: OutboxItem[]; sending: { itemId: string; progress: number } | null }>(
    () => ({ items: [], sending: null }),
  );
  private readonly keyPrefix: string;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.keyPrefix = getOutboxKeyPrefix(dependencies.userId);
  }

  /**
   * Resolves once the item is on disk. Sending continues in the background. The same write removes the draft at
   * `draftKey`, so that a killed app does not offer to send it again.
   */
  async enqueueItem<Name extends RouteName>({
    draftKey,
    ...request
  }: OutboxRequest<Name> & { draftKey?: string }): Promise<void> {
    await this.changeItems(async () => {
      const item: OutboxItem<Name> = {
        ...request,
        files: request.files ?? [],
        id: nanoid(),
        sequence: ((await this.readItems()).at(-1)?.sequence ?? 0) + 1,
        queuedAt: new Date().toISOString(),
        // The request may be an edited copy of an earlier item.
        uploadedFileIds: undefined,
        state: 'waiting',
        problem: null,
      };
      if (draftKey === undefined) await this.writeItem(item);
      else
        await this.dependencies.storage.replaceItem(draftKey, this.keyPrefix + item.id, JSON.stringify(item));
    });
    void this.sendWaitingItems();
  }

  async retryItem(item: Pick<OutboxItem, 'id'>): Promise<void> {
    await this.updateItem(item.id, { state: 'waiting', problem: null });
    void this.sendWaitingItems();
  }

  /** With `keepsFiles`, the caller takes over the item's files, for example to edit and queue it again. */
  async removeItem(item: Pick<OutboxItem, 'id' | 'files'>, { keepsFiles = false } = {}): Promise<void> {
    await this.changeItems(() => this.dependencies.storage.removeItem(this.keyPrefix + item.id));
    if (!keepsFiles)
      await releaseFiles(
        this.dependencies,
        item.files.map((file) => file.key),
      );
  }

  /** Sends in order. It stops at the first item that cannot reach the server, and skips one that is refused. */
  sendWaitingItems(): Promise<void> {
    return this.dependencies.storage.runExclusive(`${this.keyPrefix}send`, async () => {
      for (const item of await this.loadItems()) {
        if (item.state !== 'waiting' || !(await this.canSendItem(item))) continue;
        try {
          await this.sendItem(item);
        } catch (error) {
          if (isTransientError(error) || hasErrorCode(error, 'UNAUTHORIZED', 'TOO_MANY_REQUESTS')) return;
          const state = hasErrorCode(error, 'STORAGE_FULL') ? 'waiting' : 'refused';
          await this.updateItem(item.id, { state, problem: getErrorMessage(error) });
        } finally {
          this.store.setState({ sending: null });
        }
      }
    });
  }

  loadItems(): Promise<OutboxItem[]> {
    return this.changeItems(async () => {});
  }

  /** Runs `change` while no other tab changes the queue, and then publishes the stored items to `store`. */
  private changeItems(change: () => Promise<void>): Promise<OutboxItem[]> {
    return this.dependencies.storage.runExclusive(`${this.keyPrefix}change`, async () => {
      await change();
      const items = await this.readItems();
      if (!isEqual(items, this.store.getState().items)) this.store.setState({ items });
      return items;
    });
  }

  private async readItem(key: string): Promise<OutboxItem | null> {
    return JSON.parse((await this.dependencies.storage.getItem(key)) ?? 'null') as OutboxItem | null;
  }

  private async readItems(): Promise<OutboxItem[]> {
    const keys = await this.dependencies.storage.listKeys(this.keyPrefix);
    const items = await Promise.all(keys.map((key) => this.readItem(key)));
    return items.filter((item) => item !== null).sort((first, second) => first.sequence - second.sequence);
  }

  private writeItem<Name extends RouteName>(item: OutboxItem<Name>): Promise<void> {
    return this.dependencies.storage.setItem(this.keyPrefix + item.id, JSON.stringify(item));
  }

  /** Does nothing when the item has been sent or discarded meanwhile. */
  private async updateItem(
    itemId: string,
    changes: Partial<Pick<OutboxItem, 'files' | 'uploadedFileIds' | 'state' | 'problem'>>,
  ): Promise<void> {
    await this.changeItems(async () => {
      const item = await this.readItem(this.keyPrefix + itemId);
      if (item) await this.writeItem({ ...item, ...changes });
    });
  }

  /** False once any tab has discarded the item or signed its account out. */
  private async canSendItem(item: OutboxItem): Promise<boolean> {
    const { sessionStore, userId } = this.dependencies;
    if ((await sessionStore.readSession())?.userId !== userId) return false;
    return (await this.readItem(this.keyPrefix + item.id)) !== null;
  }

  private async uploadFiles(item: OutboxItem): Promise<string[]> {
    const files = [...item.files];
    const uploadedFileIds: string[] = [];
    for (const [index, file] of item.files.entries()) {
      const uploadedId = await uploadLocalFile({
        ...this.dependencies,
        workspaceId: item.input.workspaceId,
        file,
        onReserved: (fileId) => {
          files[index] = { ...file, fileId };
          return this.updateItem(item.id, { files, uploadedFileIds: undefined });
        },
        onProgress: (fraction) =>
          this.store.setState({ sending: { itemId: item.id, progress: (index + fraction) / files.length } }),
      });
      uploadedFileIds.push(uploadedId);
    }
    if (files.length > 0) await this.updateItem(item.id, { uploadedFileIds });
    return uploadedFileIds;
  }

  private async sendRequest(item: OutboxItem, uploadedFileIds: string[]): Promise<void> {
    if (!(await this.canSendItem(item))) return;
    const { fileIds = [] } = item.input as { fileIds?: string[] };
    const input =
      item.files.length > 0 ? { ...item.input, fileIds: [...fileIds, ...uploadedFileIds] } : item.input;
    await this.dependencies.client.callRoute(item.route, input, item.id);
    if (!item.skipsRefresh) await this.dependencies.onSent();
    await this.removeItem(item);
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    if (item.uploadedFileIds) {
      try {
        return await this.sendRequest(item, item.uploadedFileIds);
      } catch (error) {
        // The server deletes uploads that stay unattached for a day, and the files are then sent again.
        if (!hasErrorCode(error, 'GONE')) throw error;
      }
    }
    await this.sendRequest(item, await this.uploadFiles(item));
  }
}
