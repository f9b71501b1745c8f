import PQueue from 'p-queue';

/** Runs the tasks of one key one at a time, in order of arrival. */
export class KeyedQueue {
  private readonly queuesByKey = new Map<string, PQueue>();

  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    let queue = this.queuesByKey.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: 1 });
      queue.once('idle', () => this.queuesByKey.delete(key));
      this.queuesByKey.set(key, queue);
    }
    return queue.add(task);
  }
}
