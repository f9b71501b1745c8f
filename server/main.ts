import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import * as z from 'zod';
import { createAiFeedbackModel } from './adapters/aiFeedbackModel';
import { createAppStoreBilling } from './adapters/appStoreBilling';
import { createDiskFileStore } from './adapters/diskFileStore';
import { createGoogleIdentity } from './adapters/googleIdentity';
import { createJanusLiveRoom } from './adapters/janus/janusLiveRoom';
import { createPlayBilling } from './adapters/playBilling';
import { createPushSender } from './adapters/push/createPushSender';
import { createRazorpayPaymentLinks } from './adapters/razorpayPaymentLinks';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createSupportDesk } from './adapters/supportDesk';
import { systemClock } from './adapters/systemClock';
import { upiPaymentLinks } from './adapters/upiPaymentLinks';
import { createServer } from './src/createServer';
import { runSetPlanCommand } from './src/features/plans';
import { serveWebBuild } from './src/http/serveWebBuild';
import { parseEnvironment, SetupError } from './src/settings';

const environmentSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MONGODB_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\/[^/]+\/\w/, 'must be a MongoDB URL with a database name'),
  SECRET_KEY: z.string().min(32),
  FILES_DIR: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

/** Without a command it starts the server. */
async function runCommand([command, ...commandArguments]: string[]): Promise<void> {
  if (command && command !== 'set-plan')
    throw new SetupError(`Unknown command "${command}". The only command is set-plan.`);
  const environment = parseEnvironment(environmentSchema, process.env);
  const logger = pino({ level: environment.LOG_LEVEL });
  const googleIdentity = createGoogleIdentity(process.env);
  const server = await createServer({
    settings: {
      publicUrl: environment.PUBLIC_URL,
      mongodbUrl: environment.MONGODB_URL,
      secretKey: environment.SECRET_KEY,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    services: {
      clock: systemClock,
      feedbackModel: createAiFeedbackModel(process.env),
      fileStore: createDiskFileStore(environment.FILES_DIR),
      googleIdentity,
      liveRoom: createJanusLiveRoom(process.env),
      mailer: createSmtpMailer(process.env),
      paymentLinks: [upiPaymentLinks, createRazorpayPaymentLinks()],
      planBilling: { play: createPlayBilling(process.env), appStore: createAppStoreBilling(process.env) },
      pushSender: createPushSender(process.env),
      supportDesk: createSupportDesk(process.env),
    },
    logger,
    // The build puts this file in dist/server and the web app in dist/web.
    webApp: serveWebBuild(fileURLToPath(new URL('../web', import.meta.url)), {
      allowsGoogleSignIn: googleIdentity !== undefined,
    }),
  });
  if (command === 'set-plan') {
    console.log(await runSetPlanCommand(server.runtime, commandArguments));
    return server.close();
  }

  await once(server.httpServer.listen(environment.PORT, environment.HOST), 'listening');
  await server.startJobs();
  logger.info({ host: environment.HOST, port: environment.PORT }, 'Server is listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
