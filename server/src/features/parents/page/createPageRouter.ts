import { createIntegerSchema, getMonthOfDate, monthSchema } from '@tuition/core/common';
import { consentFormSchema } from '@tuition/core/parents';
import { Router, urlencoded, type Request, type RequestHandler, type Response } from 'express';
import { html, type Html } from '../../../documents/html';
import { createPageScope, renderTranslationNotice } from '../../../documents/pageLanguage';
import { sendPublicPage } from '../../../documents/publicPage';
import { toApiError } from '../../../errors';
import type { Runtime, Scope } from '../../../scope';
import { buildReceiptPdf, getStatement } from '../../fees';
import { canCollectOnline, createPaymentLink } from '../../paymentLinks';
import { buildReportCard } from '../buildReportCard';
import { getMonthlyReport } from '../getMonthlyReport';
import { startVisit, type ParentVisit } from '../links';
import { recordConsent } from '../recordConsent';
import { renderConsent } from './renderConsent';
import { renderDues, renderReceipts } from './renderFees';
import { renderReport } from './renderReport';

type PageParams = { token: string; paymentId?: string };
type VisitHandler = (visit: ParentVisit, request: Request<PageParams>, response: Response) => Promise<void>;

const RECENT_RECEIPT_COUNT = 6;
const RECEIPTS_PER_PAGE = 50;
const offsetSchema = createIntegerSchema(0, 100_000).catch(0);

function getRequestedMonth({ scope }: ParentVisit, request: Request<PageParams>): string {
  return monthSchema.catch(getMonthOfDate(scope.today)).parse(request.query.month);
}

function sendPage(
  response: Response,
  { scope, student }: ParentVisit,
  parts: (Html | false)[],
  status = 200,
) {
  const { translate, workspace } = scope;
  const page = {
    // A chat app shows the title in the link's preview, so it leaves out the child's name.
    title: translate('parents.page.title', { workspace: workspace.name }),
    heading: student.name,
    subheading: workspace.name,
    body: html`${parts}
      <p class="caption">${translate('parents.page.privacy')}</p>
      ${renderTranslationNotice(scope)}`,
  };
  sendPublicPage(response, page, status);
}

function sendFile(response: Response, file: { name: string; mime: string; body: Buffer }): void {
  response.set({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  response.attachment(file.name).type(file.mime).send(file.body);
}

function sendErrorPage({ runtime, translate }: Scope, response: Response, error: unknown): void {
  const { status, data } = toApiError(error);
  if (status === 500) runtime.logger.error({ err: error }, "Parents' page request failed");
  const isNotFound = status === 404;
  const title = translate(isNotFound ? 'parents.page.goneTitle' : 'errors.loadFailed');
  const text = isNotFound
    ? translate('parents.page.goneMessage')
    : translate(data.message.key, data.message.params);
  sendPublicPage(response, { title, heading: title, body: html`<section>${text}</section>` }, status);
}

const showReport: VisitHandler = async (visit, request, response) => {
  const { scope, student } = visit;
  const [report, statement, canPayOnline] = await Promise.all([
    getMonthlyReport(scope, student._id, getRequestedMonth(visit, request)),
    getStatement(scope, student._id),
    canCollectOnline(scope),
  ]);
  sendPage(response, visit, [
    !student.consent &&
      html`<a class="notice warning" href="#consent">${scope.translate('parents.page.consentPrompt')}</a>`,
    ...renderReport(visit, report),
    renderDues(visit, statement, { canPayOnline }),
    renderReceipts(visit, statement, { offset: 0, limit: RECENT_RECEIPT_COUNT }),
    renderConsent(visit),
  ]);
};

const showReceipts: VisitHandler = async (visit, request, response) => {
  const { scope, student, pagePath } = visit;
  const offset = offsetSchema.parse(request.query.offset);
  sendPage(response, visit, [
    renderReceipts(visit, await getStatement(scope, student._id), { offset, limit: RECEIPTS_PER_PAGE }),
    html`<a class="button secondary" href="${pagePath}">${scope.translate('parents.page.backToReport')}</a>`,
  ]);
};

const openPaymentPage: VisitHandler = async ({ scope, student }, _request, response) => {
  const { url } = await createPaymentLink(scope, student._id);
  response.redirect(303, new URL(url).pathname);
};

const downloadReceipt: VisitHandler = async ({ scope, student }, request, response) => {
  const { paymentId = '' } = request.params;
  sendFile(response, await buildReceiptPdf(scope, { studentId: student._id, paymentId }));
};

const downloadReportCard: VisitHandler = async (visit, request, response) => {
  sendFile(
    response,
    await buildReportCard(visit.scope, visit.student._id, getRequestedMonth(visit, request)),
  );
};

const submitConsent: VisitHandler = async (visit, request, response) => {
  const { scope, student, pagePath } = visit;
  const form = consentFormSchema.safeParse(request.body).data;
  if (!form) {
    sendPage(response, visit, [renderConsent(visit, scope.translate('parents.page.nameRequired'))], 400);
    return;
  }
  await recordConsent(scope, student._id, form);
  response.redirect(303, `${pagePath}#consent`);
};

export function createPageRouter(runtime: Runtime): Router {
  function guardWithToken(handleVisit: VisitHandler): RequestHandler<PageParams> {
    return async (request, response) => {
      const scope = createPageScope(runtime, request);
      try {
        await handleVisit(await startVisit(scope, request.params.token), request, response);
      } catch (error) {
        sendErrorPage(scope, response, error);
      }
    };
  }

  return Router()
    .get('/parents/:token', guardWithToken(showReport))
    .post('/parents/:token', urlencoded({ limit: '4kb' }), guardWithToken(submitConsent))
    .post('/parents/:token/pay', guardWithToken(openPaymentPage))
    .get('/parents/:token/receipts', guardWithToken(showReceipts))
    .get('/parents/:token/receipts/:paymentId', guardWithToken(downloadReceipt))
    .get('/parents/:token/report-card', guardWithToken(downloadReportCard));
}
