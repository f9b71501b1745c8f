import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import * as z from 'zod';
import { createAiFeedbackModel } from './adapters/aiFeedbackModel';
import { createAppStoreBilling } from './adapters/appStoreBilling';
import { createDiskFileStore, deleteAbandonedWrites } from './adapters/diskFileStore';
import { createGoogleIdentity } from './adapters/googleIdentity';
import { createJanusLiveRoom } from './adapters/janus/janusLiveRoom';
import { createPlayBilling } from './adapters/playBilling';
import { createPushSender } from './adapters/push/createPushSender';
import { createRazorpayPaymentLinks } from './adapters/razorpayPaymentLinks';
import { createS3FileStore, s3SettingsSchema } from './adapters/s3FileStore';
import { createSmtpMailer, smtpSettingsSchema } from './adapters/smtpMailer';
import { createSupportDesk } from './adapters/supportDesk';
import { systemClock } from './adapters/systemClock';
import { upiPaymentLinks } from './adapters/upiPaymentLinks';
import { createServer } from './src/createServer';
import { isDatabaseUnavailableError } from './src/db/errors';
import { runSetPlanCommand } from './src/features/plans';
import { serveAppLinkFiles } from './src/http/serveAppLinkFiles';
import { serveWebBuild } from './src/http/serveWebBuild';
import { handleShutdownSignals, logUncaughtErrors, startListening } from './src/lifecycle';
import { createLogger } from './src/monitoring/createLogger';
import { createMetrics, type Metrics } from './src/monitoring/createMetrics';
import type { FileStore } from './src/ports/FileStore';
import { parseEnvironment, SetupError } from './src/settings';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const diskSettingsSchema = z.object({ FILES_DIR: z.string() });
const usesS3 = Boolean(process.env.S3_BUCKET);

const environmentSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MONGODB_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\/[^/]+\/\w/, 'must be a MongoDB URL with a database name'),
  SECRET_KEY: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1_200),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  // The required adapters' settings are checked here too, so that one message names all that are missing.
  ...smtpSettingsSchema.shape,
  ...(usesS3 ? s3SettingsSchema.shape : diskSettingsSchema.shape),
});

async function openFileStore(): Promise<FileStore> {
  if (usesS3) return createS3FileStore(process.env);
  const { FILES_DIR: filesDirectory } = parseEnvironment(diskSettingsSchema, process.env);
  await deleteAbandonedWrites(filesDirectory).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot open ${filesDirectory} (${error.code}). Correct FILES_DIR or its permissions.`,
    );
  });
  return createDiskFileStore(filesDirectory);
}

/** Without a command it starts the server. */
async function runCommand([command, ...commandArguments]: string[]): Promise<void> {
  if (command && command !== 'set-plan')
    throw new SetupError(`Unknown command "${command}". The only command is set-plan.`);
  const environment = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  logUncaughtErrors(logger);
  const googleIdentity = createGoogleIdentity(process.env);
  const server = await createServer({
    settings: {
      publicUrl: environment.PUBLIC_URL,
      mongodbUrl: environment.MONGODB_URL,
      secretKey: environment.SECRET_KEY,
      maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    services: {
      clock: systemClock,
      feedbackModel: createAiFeedbackModel(process.env),
      fileStore: await openFileStore(),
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
    webApp: Router().use(
      serveAppLinkFiles(process.env),
      serveWebBuild(fileURLToPath(new URL('../web', import.meta.url)), {
        allowsGoogleSignIn: googleIdentity !== undefined,
      }),
    ),
  });
  if (command === 'set-plan') {
    console.log(await runSetPlanCommand(server.runtime, commandArguments));
    return server.close();
  }

  let metrics: Metrics | undefined;
  if (environment.METRICS_PORT) {
    metrics = createMetrics(server);
    await startListening(metrics.httpServer, environment.METRICS_HOST, environment.METRICS_PORT);
  }
  await startListening(server.httpServer, environment.HOST, environment.PORT);
  await server.startJobs(metrics?.recordJobRun);
  handleShutdownSignals(logger, () => server.close());
  logger.info({ host: environment.HOST, port: environment.PORT }, 'Server is listening');
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (error instanceof SetupError) console.error(error.message);
  else if (isDatabaseUnavailableError(error))
    console.error('MongoDB became unavailable during startup. Start the server again.');
  else throw error;
  process.exit(1);
}
