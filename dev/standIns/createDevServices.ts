import { createDiskFileStore } from '../../server/adapters/diskFileStore';
import { createSmtpMailer } from '../../server/adapters/smtpMailer';
import type { Services } from '../../server/src/ports/Services';
import type { MailCatcher } from '../support/mailCatcher';
import { AdjustableClock } from './AdjustableClock';
import { LoggingPushSender } from './LoggingPushSender';
import { sampleFeedbackModel } from './sampleFeedbackModel';
import { StubLiveRoom } from './StubLiveRoom';

/** The services of the dev server and of tests: real adapters where they run locally, stand-ins otherwise. */
export function createDevServices(filesDirectory: string, mailCatcher: MailCatcher) {
  return {
    clock: new AdjustableClock(),
    feedbackModel: sampleFeedbackModel,
    fileStore: createDiskFileStore(filesDirectory),
    liveRoom: new StubLiveRoom(),
    mailer: createSmtpMailer(mailCatcher.environment),
    pushSender: new LoggingPushSender(),
  } satisfies Services;
}
