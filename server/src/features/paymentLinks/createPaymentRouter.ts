import express, { type ErrorRequestHandler, type Request, type Router } from 'express';
import * as z from 'zod';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { html } from '../../documents/html';
import { createPageScope } from '../../documents/pageLanguage';
import { sendPublicPage } from '../../documents/publicPage';
import { createForbiddenError, createNotFoundError, toApiError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import type { PaymentLinks } from '../../ports/PaymentLinks';
import type { Runtime } from '../../scope';
import { buildPaymentPage } from './buildPaymentPage';
import { loadLinkScope, PAY_PATH } from './links';
import { recordVerifiedPayment } from './recordOnlinePayment';
import { submitReport } from './reports';
import { getPayee } from './settings';

export const WEBHOOK_PATH = '/api/payment-webhooks';

const FORM_RATE_LIMIT: RateLimit = { name: 'payment-form', maxAttempts: 30, windowSeconds: 3_600 };
const parseForm = express.urlencoded({ limit: '2kb', parameterLimit: 10 });
const formFieldsSchema = z.record(z.string(), z.string()).catch({});

function getAdapter(runtime: Runtime, adapterName: string): PaymentLinks {
  const adapter = runtime.services.paymentLinks.find(({ name }) => name === adapterName);
  if (!adapter) throw createNotFoundError();
  return adapter;
}

async function admitForm(runtime: Runtime, request: Request<{ token: string }>) {
  const scope = await loadLinkScope(createPageScope(runtime, request), request.params.token);
  await getRateCounter(scope, FORM_RATE_LIMIT, request.params.token).consumeAttempt();
  return { scope, fields: formFieldsSchema.parse(request.body) };
}

/** A payer has a browser and no app, so a failure is a page too. */
function createPageErrorHandler(runtime: Runtime): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { translate } = createPageScope(runtime, request);
    const { status, data } = toApiError(error instanceof URIError ? createNotFoundError() : error);
    if (status === 500) runtime.logger.error({ err: error }, 'Payment page failed');
    const isNotFound = status === 404;
    const heading = translate(isNotFound ? 'paymentLinks.page.notFoundTitle' : 'errors.loadFailed');
    const text = translate(
      isNotFound ? 'paymentLinks.page.notFoundMessage' : data.message.key,
      data.message.params,
    );
    sendPublicPage(response, { title: heading, heading, body: html`<section>${text}</section>` }, status);
  };
}

function createPageRouter(runtime: Runtime): Router {
  const router = express.Router();

  router.get('/:token', async (request, response) => {
    const scope = await loadLinkScope(createPageScope(runtime, request), request.params.token);
    sendPublicPage(response, await buildPaymentPage(scope, { isUnverified: 'unverified' in request.query }));
  });

  router.post('/:token', async (request, response) => {
    const { scope, fields } = await admitForm(runtime, request);
    const refusal = await submitReport(scope, fields);
    if (refusal) {
      const refusedReport = { fields, error: scope.translate(refusal.key, refusal.params) };
      sendPublicPage(response, await buildPaymentPage(scope, { refusedReport }), 400);
    } else {
      // Without a fragment of its own, a redirect keeps the form's.
      response.redirect(303, `${scope.pagePath}#top`);
    }
  });

  router.post('/:token/return/:adapterName', async (request, response) => {
    const adapter = getAdapter(runtime, request.params.adapterName);
    const { scope, fields } = await admitForm(runtime, request);
    const payment = await adapter.verifyReturn(await getPayee(scope), fields).catch((error: unknown) => {
      // The webhook records the payment if it was captured.
      runtime.logger.warn({ err: error, adapter: adapter.name }, 'Verifying a payment failed');
      return null;
    });
    if (payment) await recordVerifiedPayment(scope, adapter.name, payment);
    response.redirect(303, payment ? scope.pagePath : `${scope.pagePath}?unverified`);
  });

  return router.use(createPageErrorHandler(runtime));
}

/** The payment page, which a link's token admits to, and the webhooks, which a signature admits to. */
export function createPaymentRouter(runtime: Runtime): Router {
  const router = express.Router().use(PAY_PATH, parseForm, createPageRouter(runtime));
  const parseRawBody = express.raw({ limit: '100kb', type: () => true });

  return router.post(`${WEBHOOK_PATH}/:adapterName/:workspaceId`, parseRawBody, async (request, response) => {
    const adapter = getAdapter(runtime, request.params.adapterName);
    const scope = await loadWorkspaceScope(createScope(runtime), request.params.workspaceId);
    const body: Buffer = request.body ?? Buffer.alloc(0);
    const payment = adapter.verifyWebhook(await getPayee(scope), body, (name) => request.get(name));
    if (payment === 'invalidSignature') throw createForbiddenError();
    if (payment) await recordVerifiedPayment(scope, adapter.name, payment);
    response.json({ status: 'ok' });
  });
}
