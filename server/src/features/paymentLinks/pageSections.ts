import { formatRupees } from '@tuition/core/common';
import { sumBy } from 'es-toolkit';
import QRCode from 'qrcode';
import { html, Html } from '../../documents/html';
import type { GatewayCheckout, UpiCheckout } from '../../ports/PaymentLinks';
import type { Bill } from '../fees';
import type { LinkScope } from './links';

const MAX_LISTED_LINES = 6;
const QR_SIZE = 220;

export const COPY_SCRIPT = `
const button = document.getElementById('copy');
button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(button.dataset.text);
  button.textContent = button.dataset.done;
});`;

/** A report that was refused: what the payer typed, and why. */
export interface RefusedReport {
  fields: Record<string, string>;
  error: string;
}

export function renderNotice(tone: 'warning' | 'danger', text: string): Html {
  return html`<p class="notice ${tone}" role="alert">${text}</p>`;
}

export function renderBill({ translate }: LinkScope, { studentName: student, amountInr, lines }: Bill): Html {
  if (amountInr === 0) {
    return html`<section>
      <h2>${translate('paymentLinks.page.paidTitle')}</h2>
      <p class="notice success">${translate('paymentLinks.page.paidMessage', { student })}</p>
    </section>`;
  }
  const earlierDues = {
    purpose: translate('paymentLinks.page.earlierDues'),
    amountInr: sumBy(lines.slice(0, -MAX_LISTED_LINES), (line) => line.amountInr),
  };
  const rows = [earlierDues, ...lines.slice(-MAX_LISTED_LINES)]
    .filter((line) => line.amountInr > 0)
    .map(
      (line) =>
        html`<tr>
          <td>${line.purpose}</td>
          <td class="number">${formatRupees(line.amountInr)}</td>
        </tr>`,
    );
  return html`<section>
    <div>
      <h2>${translate('paymentLinks.page.feeFor', { student })}</h2>
      <p class="figure">${formatRupees(amountInr)}</p>
    </div>
    <table>
      ${rows}
    </table>
  </section>`;
}

export async function renderUpiCheckout(
  { translate }: LinkScope,
  { upiId, payUrl }: UpiCheckout,
): Promise<Html> {
  const qrSvg = await QRCode.toString(payUrl, { type: 'svg', errorCorrectionLevel: 'L', width: QR_SIZE });
  return html`<section>
    <a class="button" href="${payUrl}">${translate('paymentLinks.page.payWithUpi')}</a>
    <p class="caption">${translate('paymentLinks.page.scanHint')}</p>
    <div class="picture" role="img" aria-label="${translate('paymentLinks.page.qrLabel')}">
      ${new Html(qrSvg)}
    </div>
    <div class="row wraps">
      <strong>${upiId}</strong>
      <button id="copy" class="secondary" data-text="${upiId}" data-done="${translate('common.copied')}">
        ${translate('common.copy')}
      </button>
    </div>
  </section>`;
}

export function renderReportForm(scope: LinkScope, amountInr: number, refused?: RefusedReport): Html {
  const { translate } = scope;
  return html`<section id="report">
    <h2>${translate('paymentLinks.page.reportTitle')}</h2>
    <p class="caption">${translate('paymentLinks.page.reportHint', { institute: scope.workspace.name })}</p>
    <form method="post" action="${scope.pagePath}#report">
      <label>
        ${translate('paymentLinks.page.reference')}
        <input
          name="reference"
          inputmode="numeric"
          autocomplete="off"
          maxlength="20"
          required
          value="${refused?.fields.reference}"
        />
      </label>
      <label>
        ${translate('paymentLinks.page.amountPaid')}
        <input
          name="amountInr"
          inputmode="numeric"
          maxlength="20"
          required
          value="${refused?.fields.amountInr ?? amountInr}"
        />
      </label>
      ${refused && renderNotice('danger', refused.error)}
      <button class="secondary">${translate('paymentLinks.page.report')}</button>
    </form>
  </section>`;
}

export function renderGatewayCheckout(
  { translate, pagePath }: LinkScope,
  { adapterName, checkout, amountInr }: { adapterName: string; checkout: GatewayCheckout; amountInr: number },
): Html {
  return html`<form
    id="checkout"
    method="post"
    action="${pagePath}/return/${adapterName}"
    data-options="${JSON.stringify(checkout.options)}"
  >
    <input type="hidden" name="orderId" value="${checkout.orderId}" />
    <input type="hidden" name="paymentId" />
    <input type="hidden" name="signature" />
    <p class="notice danger" role="alert" hidden>${translate('paymentLinks.page.gatewayFailed')}</p>
    <button>${translate('paymentLinks.payNow', { amount: formatRupees(amountInr) })}</button>
    <p class="caption">${translate('paymentLinks.page.gatewayHint')}</p>
  </form>`;
}
