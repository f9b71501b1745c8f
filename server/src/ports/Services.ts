import type { Clock } from './Clock';
import type { FeedbackModel } from './FeedbackModel';
import type { FileStore } from './FileStore';
import type { LiveRoom } from './LiveRoom';
import type { Mailer } from './Mailer';
import type { PushSender } from './PushSender';

/** The outside services, handed in by an entry point. An undefined service is switched off. */
export interface Services {
  clock: Clock;
  feedbackModel?: FeedbackModel;
  fileStore: FileStore;
  liveRoom?: LiveRoom;
  mailer: Mailer;
  pushSender?: PushSender;
}
