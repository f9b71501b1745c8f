import type { StoreName } from '@tuition/core/plans';
import type { Clock } from './Clock';
import type { FeedbackModel } from './FeedbackModel';
import type { FileStore } from './FileStore';
import type { GoogleIdentity } from './GoogleIdentity';
import type { LiveRoom } from './LiveRoom';
import type { Mailer } from './Mailer';
import type { PaymentLinks } from './PaymentLinks';
import type { PlanBilling } from './PlanBilling';
import type { PushSender } from './PushSender';
import type { SupportDesk } from './SupportDesk';

/** The outside services, handed in by an entry point. An undefined service is switched off. */
export interface Services {
  clock: Clock;
  feedbackModel?: FeedbackModel;
  fileStore: FileStore;
  liveRoom?: LiveRoom;
  googleIdentity?: GoogleIdentity;
  mailer: Mailer;
  /** A workspace uses the first one that can collect with its own settings. */
  paymentLinks: PaymentLinks[];
  planBilling?: Partial<Record<StoreName, PlanBilling>>;
  pushSender?: PushSender;
  supportDesk?: SupportDesk;
}
