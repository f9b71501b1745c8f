import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type TabProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Screen, Tabs } from '../../ui';
import { SentAnnouncements } from '../announcements';
import DoubtInbox from './DoubtInbox';

export default function MessagesTab({ params }: TabProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<NavigationProp<Record<string, TabProps['params']>>>();
  const { workspaceId, hasPermission } = useWorkspace();
  const canAnswerDoubts = hasPermission('doubts.answer');
  const selectedSection = canAnswerDoubts && params.section !== 'announcements' ? 'doubts' : 'announcements';
  const sections = [
    { value: 'doubts', label: t('doubts.title') },
    { value: 'announcements', label: t('announcements.title') },
  ];
  return (
    <Screen
      title={t('doubts.messages')}
      mainAction={{
        label: t('announcements.create'),
        icon: Megaphone,
        onPress: () => navigation.navigate('NewAnnouncement', { workspaceId }),
      }}
      tabs={
        canAnswerDoubts && (
          <Tabs
            label={t('doubts.messages')}
            options={sections}
            value={selectedSection}
            onChange={(section) => tabNavigation.setParams({ section })}
          />
        )
      }
    >
      {selectedSection === 'doubts' ? <DoubtInbox params={{ workspaceId }} /> : <SentAnnouncements />}
    </Screen>
  );
}
