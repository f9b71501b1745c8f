import QuickLRU from 'quick-lru';

const MAX_ENTRY_COUNT = 500;
/** Limits how long a value survives a failover that rolls back the write that it was read from. */
const ENTRY_LIFETIME_MS = 60_000;

/** Keeps one value per key in this process, for as long as callers present the revision that it was read at. */
export class RevisionCache<Value> {
  private readonly entries = new QuickLRU<string, { revision: string; value: Value }>({
    maxSize: MAX_ENTRY_COUNT,
    maxAge: ENTRY_LIFETIME_MS,
  });

  /** `revision` must have been read before `readValue` runs, so that the value is never older than it. */
  async getValue(key: string, revision: string, readValue: () => Promise<Value>): Promise<Value> {
    const entry = this.entries.get(key);
    if (entry?.revision === revision) return entry.value;
    const value = await readValue();
    this.entries.set(key, { revision, value });
    return value;
  }
}
