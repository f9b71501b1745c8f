import { formatNumericDate, getDateInZone } from '@tuition/core/common';
import { html, type Html } from '../../../documents/html';
import type { ParentVisit } from '../links';

function renderLatestAnswer({ scope, student: { consent } }: ParentVisit): Html | null {
  if (!consent) return null;
  const text = scope.translate(consent.isGiven ? 'parents.consent.givenBy' : 'parents.consent.withdrawnBy', {
    name: consent.guardianName,
    date: formatNumericDate(getDateInZone(consent.at, scope.workspace.timeZone)),
  });
  return html`<p class="notice ${consent.isGiven ? 'success' : 'warning'}">${text}</p>`;
}

export function renderConsent(visit: ParentVisit, errorText?: string): Html {
  const { scope, student, pagePath } = visit;
  const { translate } = scope;
  const decision = student.consent?.isGiven ? 'withdraw' : 'give';
  return html`<section id="consent">
    <h2>${translate('parents.consent.title')}</h2>
    <p>
      ${translate('parents.page.consentText', { workspace: scope.workspace.name, student: student.name })}
    </p>
    ${renderLatestAnswer(visit)}
    <form method="post" action="${pagePath}">
      <label
        >${translate('parents.page.yourName')}<input
          name="guardianName"
          autocomplete="name"
          maxlength="80"
          required
      /></label>
      ${errorText && html`<p class="notice danger" role="alert">${errorText}</p>`}
      <input type="hidden" name="decision" value="${decision}" />
      <button class="${decision === 'withdraw' && 'secondary'}">
        ${translate(`parents.page.${decision}`)}
      </button>
    </form>
    <p class="caption">${translate('parents.page.withdrawalText')}</p>
  </section>`;
}
