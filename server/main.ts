import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import * as z from 'zod';
import { createAiFeedbackModel } from './adapters/aiFeedbackModel';
import { createDiskFileStore } from './adapters/diskFileStore';
import { createJanusLiveRoom } from './adapters/janus/janusLiveRoom';
import { createPushSender } from './adapters/push/createPushSender';
import { createRazorpayPaymentLinks } from './adapters/razorpayPaymentLinks';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { upiPaymentLinks } from './adapters/upiPaymentLinks';
import { createServer } from './src/createServer';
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

async function startProductionServer(): Promise<void> {
  const environment = parseEnvironment(environmentSchema, process.env);
  const logger = pino({ level: environment.LOG_LEVEL });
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
      liveRoom: createJanusLiveRoom(process.env),
      mailer: createSmtpMailer(process.env),
      paymentLinks: [upiPaymentLinks, createRazorpayPaymentLinks()],
      pushSender: createPushSender(process.env),
    },
    logger,
    // The build puts this file in dist/server and the web app in dist/web.
    webApp: serveWebBuild(fileURLToPath(new URL('../web', import.meta.url))),
  });
  await once(server.httpServer.listen(environment.PORT, environment.HOST), 'listening');
  await server.startJobs();
  logger.info({ host: environment.HOST, port: environment.PORT }, 'Server is listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

try {
  await startProductionServer();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
