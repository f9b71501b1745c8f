import type { PushMessage, PushTarget } from '@tuition/core/notifications';
import { isEqual } from 'es-toolkit';
import type { PushOutcome, PushSender } from '../../server/src/ports/PushSender';

/** How the push service treats a target. */
export type PushServiceBehavior = PushOutcome | 'unavailable';

/** Records pushes, and reports each to `onPush`, instead of sending them. */
export class LoggingPushSender implements PushSender {
  readonly config = { isFcmEnabled: true, webPushPublicKey: null };
  onPush?: (message: PushMessage) => void;
  private readonly sentPushes: { target: PushTarget; message: PushMessage }[] = [];
  private readonly behaviors: { target: PushTarget; behavior: PushServiceBehavior }[] = [];

  async sendPush(target: PushTarget, message: PushMessage): Promise<PushOutcome> {
    const behavior = this.behaviors.findLast((entry) => isEqual(entry.target, target))?.behavior ?? 'sent';
    if (behavior === 'unavailable') throw new Error('The push service is unavailable');
    if (behavior === 'sent') {
      this.sentPushes.push({ target, message });
      this.onPush?.(message);
    }
    return behavior;
  }

  setBehavior(target: PushTarget, behavior: PushServiceBehavior): void {
    this.behaviors.push({ target, behavior });
  }

  listMessages(target: PushTarget): PushMessage[] {
    return this.sentPushes.filter((push) => isEqual(push.target, target)).map(({ message }) => message);
  }
}
