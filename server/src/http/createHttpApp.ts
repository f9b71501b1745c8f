import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createNotFoundError } from '../errors';
import type { ServerFeature } from '../feature';
import { createReadinessHandler } from '../monitoring/createReadinessHandler';
import type { Runtime } from '../scope';
import { createApiHandler, createErrorHandler, type ApiRouter } from './createApiHandler';
import { generateOpenApiDocument } from './openApi';
import { createJsonBodyParser } from './parseJsonBody';

const CONTRACT_PATH_ROOTS = new Set(listRoutes(contract).map(({ path }) => path.split('/')[1]));

const skipOtherPaths: RequestHandler = (request, _response, next) => {
  next(CONTRACT_PATH_ROOTS.has(request.path.split('/')[1]) ? undefined : 'router');
};

const answerNotFound: RequestHandler = (_request, _response, next) => next(createNotFoundError());

export function createHttpApp(
  runtime: Runtime,
  { router, features, webApp }: { router: ApiRouter; features: ServerFeature[]; webApp?: RequestHandler },
): Express {
  const app = express();
  app.set('trust proxy', runtime.settings.trustedProxyCount);
  // Each HTML response sets its own content security policy.
  app.use(helmet({ contentSecurityPolicy: false }), compression());

  app.get('/healthz', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.get('/readyz', createReadinessHandler(runtime));
  let openApiDocument: Promise<object> | undefined;
  app.get('/api/openapi.json', async (_request, response) => {
    openApiDocument ??= generateOpenApiDocument(runtime.settings.publicUrl);
    response.json(await openApiDocument);
  });

  // The contract's routes come first, because each router that a request passes through defers it by a turn of the event loop.
  app.use(
    '/api',
    express.Router().use(skipOtherPaths, createJsonBodyParser().use(createApiHandler(runtime, router))),
  );
  for (const feature of features) {
    if (feature.createHttpRouter) app.use(feature.createHttpRouter(runtime));
  }
  app.use('/api', answerNotFound);
  if (webApp) app.use(webApp);
  app.use(answerNotFound);
  app.use(createErrorHandler(runtime));
  return app;
}
