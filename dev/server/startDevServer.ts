import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { pino } from 'pino';
import { createServer as createViteServer } from 'vite';
import * as z from 'zod';
import { userCollection } from '../../server/src/access';
import { createServer } from '../../server/src/createServer';
import type { Services } from '../../server/src/ports/Services';
import { parseEnvironment, SetupError } from '../../server/src/settings';
import {
  DEMO_MANAGER_EMAIL,
  DEMO_STUDENT_EMAIL,
  DEMO_TEACHER_EMAIL,
  DEMO_TUTOR_EMAIL,
} from '../demo/demoInstitute';
import { loadDemoData } from '../demo/loadDemoData';
import { createDevServices } from '../standIns/createDevServices';
import { getStoredCollection } from '../support/classroom';
import { startMailCatcher } from '../support/mailCatcher';
import { buildDatabaseUrl, startMongod } from '../support/startMongod';
import { renderMailPage } from './mailPage';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  MONGODB_URL: z.string().optional(),
});

/** The key is kept with the data, so that sessions survive a restart. */
async function loadSecretKey(dataDirectory: string): Promise<string> {
  const keyPath = path.join(dataDirectory, 'secret-key');
  await mkdir(dataDirectory, { recursive: true });
  if (!existsSync(keyPath)) await writeFile(keyPath, randomUUID(), { mode: 0o600 });
  return readFile(keyPath, 'utf8');
}

async function prepareDatabase(mongodbUrl: string | undefined, dataDirectory: string) {
  if (mongodbUrl) return { mongodbUrl };
  const mongod = await startMongod(path.join(dataDirectory, 'mongodb'));
  return { mongod, mongodbUrl: buildDatabaseUrl(mongod.url, 'tuition') };
}

/** `realServices` replaces the stand-ins of the same name. */
export async function startDevServer(realServices: Partial<Services> = {}): Promise<void> {
  const environment = parseEnvironment(environmentSchema, process.env);
  const dataDirectory = path.resolve(environment.DATA_DIR);
  const url = `http://127.0.0.1:${environment.PORT}`;
  const { mongod, mongodbUrl } = await prepareDatabase(environment.MONGODB_URL, dataDirectory);
  const mailCatcher = await startMailCatcher((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`));
  const standIns = createDevServices(path.join(dataDirectory, 'files'), mailCatcher.environment);
  standIns.pushSender.onPush = ({ title, body }) => console.log(`Push from ${title}: ${body}`);

  const webApp = express.Router().get('/dev/mail', (_request, response) => {
    response.send(renderMailPage(mailCatcher.mails));
  });
  const server = await createServer({
    settings: {
      publicUrl: url,
      mongodbUrl,
      secretKey: await loadSecretKey(dataDirectory),
      trustedProxyCount: 0,
    },
    services: { ...standIns, ...realServices },
    logger: pino({ level: 'info', base: null }),
    webApp,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Ctrl+C also reaches mongod, so the server is not drained first: it would wait for a database that is gone.
    process.on(signal, async () => {
      await mongod?.stop();
      process.exit(0);
    });
  }

  if (
    (await getStoredCollection({ url, runtime: server.runtime }, userCollection).countDocuments({})) === 0
  ) {
    console.log('Loading the demo institute…');
    await loadDemoData(server, standIns.clock);
  }

  const vite = await createViteServer({
    configFile: fileURLToPath(new URL('../web/vite.config.ts', import.meta.url)),
    server: { middlewareMode: true, hmr: { server: server.httpServer } },
  });
  webApp.use(vite.middlewares);
  await once(server.httpServer.listen(environment.PORT, '127.0.0.1'), 'listening').catch((error: Error) => {
    throw new SetupError(`Cannot listen on ${url} (${error.message}). Set PORT to a free port.`);
  });
  await server.startJobs();

  console.log(`
Tuition is running at ${url}
  Tutor login:   ${DEMO_TUTOR_EMAIL}
  Manager login: ${DEMO_MANAGER_EMAIL}
  Teacher login: ${DEMO_TEACHER_EMAIL}
  Student login: ${DEMO_STUDENT_EMAIL}
  Sign-in codes appear here and at ${url}/dev/mail
`);
}
