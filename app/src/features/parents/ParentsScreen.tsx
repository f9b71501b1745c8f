import { getMonthOfDate } from '@tuition/core/common';
import { consentStatusSchema, type ConsentStatus } from '@tuition/core/parents';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { useWorkspaceToday } from '../../session';
import { Chips, MonthStepper, Screen, Tabs, Text } from '../../ui';
import { GuardianList } from './GuardianList';
import { useParentMessages } from './useParentMessages';

function ReportList() {
  const t = useTranslate();
  const { sendReport } = useParentMessages();
  const [month, setMonth] = useState(getMonthOfDate(useWorkspaceToday()));
  return (
    <GuardianList
      header={
        <>
          <MonthStepper value={month} onChange={setMonth} />
          <Text color="muted">{t('parents.reportsIntro')}</Text>
        </>
      }
      empty={{ title: t('parents.emptyTitle'), message: t('parents.emptyMessage') }}
      messageButton={{
        key: month,
        label: t('common.send'),
        getAccessibleLabel: (name) => t('parents.report.sendFor', { name }),
        onPress: (guardian) => sendReport(guardian, month),
      }}
    />
  );
}

function ConsentList() {
  const t = useTranslate();
  const { askForConsent } = useParentMessages();
  const [status, setStatus] = useState<ConsentStatus>('missing');
  const askButton = {
    key: 'consent',
    label: t('parents.consent.ask'),
    getAccessibleLabel: (name: string) => t('parents.consent.askFor', { name }),
    onPress: askForConsent,
  };
  return (
    <GuardianList
      consentStatus={status}
      header={
        <Chips
          label={t('parents.consent.title')}
          options={consentStatusSchema.options.map((value) => ({
            value,
            label: t(`parents.consent.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      empty={{
        title: t(`parents.consent.emptyTitles.${status}`),
        message: t('parents.consent.emptyMessage'),
      }}
      messageButton={status === 'missing' ? askButton : undefined}
    />
  );
}

export default function ParentsScreen() {
  const t = useTranslate();
  const [section, setSection] = useState<'reports' | 'consent'>('reports');
  return (
    <Screen
      width="narrow"
      title={t('parents.title')}
      tabs={
        <Tabs
          label={t('parents.title')}
          options={[
            { value: 'reports', label: t('parents.reports') },
            { value: 'consent', label: t('parents.consent.title') },
          ]}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'reports' ? <ReportList /> : <ConsentList />}
    </Screen>
  );
}
