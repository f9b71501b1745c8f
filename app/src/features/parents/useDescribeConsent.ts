import type { Consent } from '@tuition/core/parents';
import { useFormat, useTranslate } from '../../i18n';

export function useDescribeConsent(): (consent: Consent) => string {
  const t = useTranslate();
  const { formatDate } = useFormat();
  return ({ isGiven, guardianName, at }) =>
    t(isGiven ? 'parents.consent.givenBy' : 'parents.consent.withdrawnBy', {
      name: guardianName,
      date: formatDate(at),
    });
}
