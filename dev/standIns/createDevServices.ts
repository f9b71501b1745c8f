import { createDiskFileStore } from '../../server/adapters/diskFileStore';
import { createSmtpMailer } from '../../server/adapters/smtpMailer';
import { upiPaymentLinks } from '../../server/adapters/upiPaymentLinks';
import type { Services } from '../../server/src/ports/Services';
import type { Environment } from '../../server/src/settings';
import { AdjustableClock } from './AdjustableClock';
import { localGoogleIdentity } from './localGoogleIdentity';
import { createLocalPlanBilling } from './localPlanBilling';
import { LoggingPushSender } from './LoggingPushSender';
import { sampleFeedbackModel } from './sampleFeedbackModel';
import { StubLiveRoom } from './StubLiveRoom';
import { testPaymentLinks } from './testPaymentLinks';

/** The services of the dev server and of tests: real adapters where they run locally, stand-ins otherwise. */
export function createDevServices(filesDirectory: string, smtpEnvironment: Environment, startTime?: Date) {
  const clock = new AdjustableClock(startTime);
  return {
    clock,
    feedbackModel: sampleFeedbackModel,
    fileStore: createDiskFileStore(filesDirectory),
    liveRoom: new StubLiveRoom(),
    googleIdentity: localGoogleIdentity,
    mailer: createSmtpMailer(smtpEnvironment),
    paymentLinks: [upiPaymentLinks, testPaymentLinks],
    pushSender: new LoggingPushSender(),
    planBilling: { play: createLocalPlanBilling(clock) },
    supportDesk: { email: 'priority@tuition.example', phone: '+919000000100' },
  } satisfies Services;
}
