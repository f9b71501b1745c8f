import { getMonthOfDate, type StudentParams } from '@tuition/core/common';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useApiQuery, useApiWrite, type RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import { useShareDownload } from '../../offline';
import { useWorkspaceToday } from '../../session';
import {
  Button,
  Columns,
  MonthStepper,
  Notice,
  Panel,
  QueryView,
  Row,
  ScrollBody,
  Section,
  Text,
  useConfirm,
  useSharing,
} from '../../ui';
import { useDescribeConsent } from './useDescribeConsent';
import { useParentMessages } from './useParentMessages';

interface PanelProps {
  params: StudentParams;
  guardian: RouteOutput<'parents.get'>;
}

function ReportPanel({ params, guardian }: PanelProps) {
  const t = useTranslate();
  const shareDownload = useShareDownload();
  const { sendReport } = useParentMessages();
  const [month, setMonth] = useState(getMonthOfDate(useWorkspaceToday()));

  function shareReportCard() {
    const file = { name: t('parents.report.fileName', { month }), mime: 'application/pdf' };
    return shareDownload('parents.downloadReportCard', { ...params, month }, file);
  }

  return (
    <Panel>
      <MonthStepper value={month} onChange={setMonth} />
      <Button
        icon={MessageCircle}
        label={t('parents.report.send')}
        onPress={() => sendReport(guardian, month)}
      />
      <Button
        variant="secondary"
        icon={FileText}
        label={t('parents.report.download')}
        onPress={shareReportCard}
      />
    </Panel>
  );
}

function LinkPanel({ params, guardian: { url } }: PanelProps) {
  const t = useTranslate();
  const confirmAction = useConfirm();
  const { shareText } = useSharing();
  const createLink = useApiWrite('parents.createLink');
  const revokeLink = useApiWrite('parents.revokeLink');

  async function confirmRevocation() {
    const title = t('parents.link.revoke');
    const request = { title, message: t('parents.link.revokeMessage'), confirmLabel: title };
    if (await confirmAction(request)) await revokeLink(params);
  }

  return (
    <Panel>
      <Text>{t('parents.link.intro')}</Text>
      {url === null ? (
        <Button variant="secondary" label={t('parents.link.create')} onPress={() => createLink(params)} />
      ) : (
        <>
          <Text selectable variant="caption" numberOfLines={1}>
            {url}
          </Text>
          <Row wraps>
            <Button
              variant="secondary"
              icon={Share2}
              label={t('parents.link.share')}
              onPress={() => shareText(url)}
            />
            <Button variant="text" label={t('parents.link.revoke')} onPress={confirmRevocation} />
          </Row>
        </>
      )}
    </Panel>
  );
}

function ConsentPanel({ guardian }: Pick<PanelProps, 'guardian'>) {
  const t = useTranslate();
  const describeConsent = useDescribeConsent();
  const { askForConsent } = useParentMessages();
  const [consent, ...earlierAnswers] = guardian.consentHistory;
  return (
    <Panel>
      <Notice
        tone={consent?.isGiven ? 'success' : 'warning'}
        text={consent ? describeConsent(consent) : t('parents.consent.missingText')}
      />
      {earlierAnswers.map((answer) => (
        <Text key={answer.at} variant="caption">
          {describeConsent(answer)}
        </Text>
      ))}
      {!consent?.isGiven && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('parents.consent.askOnWhatsApp')}
          onPress={() => askForConsent(guardian)}
        />
      )}
    </Panel>
  );
}

export default function StudentParentsSection({ params }: { params: StudentParams }) {
  const t = useTranslate();
  const query = useApiQuery('parents.get', params);
  return (
    <QueryView query={query}>
      {(guardian) => (
        <ScrollBody>
          <Columns>
            <Section title={t('parents.report.title')}>
              <ReportPanel params={params} guardian={guardian} />
            </Section>
            <Section title={t('parents.link.title')}>
              <LinkPanel params={params} guardian={guardian} />
            </Section>
            <Section title={t('parents.consent.title')}>
              <ConsentPanel guardian={guardian} />
            </Section>
          </Columns>
        </ScrollBody>
      )}
    </QueryView>
  );
}
