import { buildWhatsAppUrl } from '@tuition/core/common';
import type { Guardian } from '@tuition/core/parents';
import { compact } from 'es-toolkit';
import { Linking } from 'react-native';
import { useApiClient, useApiWrite } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';

/** Opens WhatsApp with a message for a guardian. Each creates the student's link when there is none. */
export function useParentMessages() {
  const t = useTranslate();
  const client = useApiClient();
  const { formatMonth } = useFormat();
  const { workspaceId, workspaceName: workspace } = useWorkspace();
  const createLink = useApiWrite('parents.createLink');

  async function sendReport({ id: studentId, studentName, guardianPhone }: Guardian, month: string) {
    const [{ url }, { attendancePercent, marksPercent }] = await Promise.all([
      createLink({ workspaceId, studentId }),
      client.callRoute('parents.getReportSummary', { workspaceId, studentId, month }),
    ]);
    const lines = compact([
      t('parents.messages.reportIntro', { student: studentName, month: formatMonth(month), workspace }),
      attendancePercent !== null && t('parents.messages.reportAttendance', { percent: attendancePercent }),
      marksPercent !== null && t('parents.messages.reportMarks', { percent: marksPercent }),
      t('parents.messages.reportLink', { link: `${url}?month=${month}` }),
    ]);
    await Linking.openURL(buildWhatsAppUrl(guardianPhone, lines.join('\n')));
  }

  async function askForConsent({ id: studentId, studentName, guardianPhone }: Guardian) {
    const { url } = await createLink({ workspaceId, studentId });
    const text = t('parents.messages.consentRequest', { student: studentName, workspace, link: url });
    await Linking.openURL(buildWhatsAppUrl(guardianPhone, text));
  }

  return { sendReport, askForConsent };
}
