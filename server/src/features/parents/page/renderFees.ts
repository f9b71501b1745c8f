import { formatNumericDate, formatRupees } from '@tuition/core/common';
import { sumBy } from 'es-toolkit';
import { html, type Html } from '../../../documents/html';
import { describeRecord, type getStatement } from '../../fees';
import type { ParentVisit } from '../links';
import { renderHeading, renderTable } from './renderTable';

type Statement = Awaited<ReturnType<typeof getStatement>>;

const MAX_DUE_ROWS = 8;

/** Asks for the balance, or with nothing owed, for the renewal of an ending validity. */
function renderPayButton(
  { scope: { translate }, pagePath }: ParentVisit,
  { balanceInr, renewalInr }: Statement,
): Html | null {
  const amountInr = balanceInr || renewalInr;
  if (amountInr === 0) return null;
  const amount = formatRupees(amountInr);
  return html`<form method="post" action="${pagePath}/pay">
    ${balanceInr === 0 && html`<p>${translate('fees.statement.renewal', { amount })}</p>`}
    <button>${translate('paymentLinks.payNow', { amount })}</button>
  </form>`;
}

export function renderDues(
  visit: ParentVisit,
  statement: Statement,
  { canPayOnline }: { canPayOnline: boolean },
): Html {
  const { scope } = visit;
  const { translate } = scope;
  const { records, balanceInr, creditInr } = statement;
  const newestDues = records
    .filter((record) => record.isPosted && record.balanceInr > 0)
    .slice(0, MAX_DUE_ROWS);
  const earlierDuesInr = balanceInr - sumBy(newestDues, (record) => record.balanceInr);
  const rows = newestDues.map((record) => ({
    label: describeRecord(scope, record),
    value: formatRupees(record.balanceInr),
  }));
  if (earlierDuesInr > 0) {
    rows.push({ label: translate('parents.page.earlierDues'), value: formatRupees(earlierDuesInr) });
  }
  return html`<section>
    ${renderHeading(translate('parents.page.dues'), formatRupees(balanceInr))}
    ${renderTable(rows) ?? html`<p class="notice success">${translate('parents.page.nothingDue')}</p>`}
    ${creditInr > 0 && html`<p>${translate('parents.page.credit', { amount: formatRupees(creditInr) })}</p>`}
    ${canPayOnline && renderPayButton(visit, statement)}
  </section>`;
}

/** Lists `limit` receipts from `offset`, newest first, with a link to the older ones. */
export function renderReceipts(
  { scope: { translate }, pagePath }: ParentVisit,
  { entries }: Statement,
  { offset, limit }: { offset: number; limit: number },
): Html {
  const rows = entries.flatMap(({ id, kind, receiptNumber, isReversed, paidOn, amountInr }) => {
    if (kind !== 'payment' || isReversed || !receiptNumber) return [];
    const title = translate('parents.page.receipt', { number: receiptNumber });
    return {
      label: html`<a href="${pagePath}/receipts/${id}">${title}</a>`,
      caption: formatNumericDate(paidOn),
      value: formatRupees(amountInr),
    };
  });
  const nextOffset = offset + limit;
  return html`<section>
    <h2>${translate('parents.page.receipts')}</h2>
    ${renderTable(rows.slice(offset, nextOffset)) ?? html`<p>${translate('parents.page.noReceipts')}</p>`}
    ${rows.length > nextOffset && html`<a class="button secondary" href="${pagePath}/receipts?offset=${nextOffset}">${translate('parents.page.olderReceipts')}</a>`}
  </section>`;
}
