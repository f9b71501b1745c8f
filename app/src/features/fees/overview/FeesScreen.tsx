import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { useWorkspace } from '../../../session';
import { Screen, Tabs } from '../../../ui';
import { CollectionList } from './CollectionList';
import { DuesList } from './DuesList';
import { ExportSheet } from './ExportSheet';
import { MonthRecordList } from './MonthRecordList';
import { RevenueReport } from './RevenueReport';

const SECTION_NAMES = ['dues', 'months', 'collection', 'revenue'] as const;

export default function FeesScreen({ params }: ScreenProps<'Fees'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const [isExporting, setIsExporting] = useState(false);
  const sectionName = SECTION_NAMES.find((name) => name === params.section) ?? 'dues';
  return (
    <Screen
      title={t('fees.title')}
      actions={[{ label: t('fees.export.title'), icon: Download, onPress: () => setIsExporting(true) }]}
      menu={[
        hasPermission('workspace.manage') && {
          label: t('paymentLinks.settings.title'),
          icon: Landmark,
          onPress: () => navigation.navigate('PaymentSettings', { workspaceId }),
        },
      ]}
      tabs={
        <Tabs
          label={t('fees.title')}
          options={SECTION_NAMES.map((value) => ({ value, label: t(`fees.tabs.${value}`) }))}
          value={sectionName}
          onChange={(section) => navigation.setParams({ section })}
        />
      }
    >
      {sectionName === 'dues' && <DuesList />}
      {sectionName === 'months' && <MonthRecordList />}
      {sectionName === 'collection' && <CollectionList />}
      {sectionName === 'revenue' && <RevenueReport />}
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
