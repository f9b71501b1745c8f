import { formatRupees } from '@tuition/core/common';
import { html } from '../../documents/html';
import { renderTranslationNotice } from '../../documents/pageLanguage';
import type { PublicPage } from '../../documents/publicPage';
import { getBill, type Bill } from '../fees';
import { prepareCheckout, type LinkScope } from './links';
import {
  COPY_SCRIPT,
  renderBill,
  renderGatewayCheckout,
  renderNotice,
  renderReportForm,
  renderUpiCheckout,
  type RefusedReport,
} from './pageSections';
import { listPendingReports } from './reports';
import { findCollectingAdapter, getPayee } from './settings';

type PageContent = Pick<PublicPage, 'body' | 'script' | 'trustedOrigins'>;

async function buildCheckoutContent(
  scope: LinkScope,
  bill: Bill,
  refusedReport?: RefusedReport,
): Promise<PageContent> {
  const { amountInr } = bill;
  if (amountInr === 0) return { body: html`` };
  const payee = await getPayee(scope);
  const adapter = findCollectingAdapter(scope, payee);
  const checkout =
    adapter && (await prepareCheckout(scope, { adapter, payee, studentId: scope.studentId, bill }));
  if (!checkout) return { body: renderNotice('warning', scope.translate('paymentLinks.page.unavailable')) };
  if (checkout.kind === 'gateway') {
    return {
      ...adapter.widget,
      body: renderGatewayCheckout(scope, { adapterName: adapter.name, checkout, amountInr }),
    };
  }
  const sections = [
    await renderUpiCheckout(scope, checkout),
    renderReportForm(scope, amountInr, refusedReport),
  ];
  return { script: COPY_SCRIPT, body: html`${sections}` };
}

export async function buildPaymentPage(
  scope: LinkScope,
  { refusedReport, isUnverified }: { refusedReport?: RefusedReport; isUnverified?: boolean },
): Promise<PublicPage> {
  const { translate, workspace, studentId } = scope;
  const [bill, reports] = await Promise.all([
    getBill(scope, studentId),
    listPendingReports(scope, studentId),
  ]);
  const content = await buildCheckoutContent(scope, bill, refusedReport);
  const warnings = reports.map(({ amountInr, reference }) =>
    translate('paymentLinks.page.reported', { amount: formatRupees(amountInr), reference }),
  );
  if (isUnverified && bill.amountInr > 0) warnings.push(translate('paymentLinks.page.unverified'));
  const sections = [
    ...warnings.map((text) => renderNotice('warning', text)),
    renderBill(scope, bill),
    content.body,
    renderTranslationNotice(scope),
  ];
  return {
    ...content,
    title: translate('paymentLinks.page.title', { institute: workspace.name }),
    heading: workspace.name,
    subheading: workspace.city,
    body: html`${sections}`,
  };
}
