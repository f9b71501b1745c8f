import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Message, MessageKey } from '@tuition/core/i18n';
import { getDraftKeyPrefix, type LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import type { KeyValueStore } from '../../ports/KeyValueStore';
import { useSession } from '../../session';
import { isLocalFile, type Attachment } from '../files';

const QUERY_KEY = ['writtenDrafts'];
/** By the first segment of a draft's name. Other drafts hold a screen's state, not a person's writing. */
const LABEL_KEYS_BY_KIND: Record<string, MessageKey> = {
  submission: 'submissions.yourWork',
  doubt: 'doubts.doubtOutboxLabel',
  reply: 'doubts.replyOutboxLabel',
};

interface StoredDraft {
  text: string;
  attachments: Attachment[];
  label?: Message;
  screenPath?: string;
}

export interface WrittenDraft {
  name: string;
  label: Message;
  /** The screen that edits and sends the draft. */
  screenPath?: string;
  text: string;
  files: LocalFile[];
}

async function readWrittenDrafts(storage: KeyValueStore, keyPrefix: string): Promise<WrittenDraft[]> {
  const drafts: WrittenDraft[] = [];
  for (const [kind, labelKey] of Object.entries(LABEL_KEYS_BY_KIND)) {
    for (const storageKey of await storage.listKeys(`${keyPrefix}${kind}:`)) {
      const json = await storage.getItem(storageKey);
      if (json === null) continue;
      const { text, attachments, screenPath, label = { key: labelKey } } = JSON.parse(json) as StoredDraft;
      const files = attachments.filter(isLocalFile);
      drafts.push({ name: storageKey.slice(keyPrefix.length), label, screenPath, text, files });
    }
  }
  return drafts.filter(({ text, files }) => text.trim() !== '' || files.length > 0);
}

/** The account's answers, doubts and replies that are written but not queued. Undefined while they load. */
export function useWrittenDrafts(): WrittenDraft[] | undefined {
  const { storage } = useAdapters();
  const keyPrefix = getDraftKeyPrefix(useSession().userId);
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readWrittenDrafts(storage, keyPrefix),
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    networkMode: 'always',
    meta: { isPersisted: false },
  }).data;
}

export function useDeleteDraft(): (draft: WrittenDraft) => Promise<void> {
  const { storage } = useAdapters();
  const keyPrefix = getDraftKeyPrefix(useSession().userId);
  const queryClient = useQueryClient();
  return async ({ name }) => {
    await storage.removeItem(keyPrefix + name);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
