import { formatPhone } from '@tuition/core/common';
import type { ConsentStatus, Guardian } from '@tuition/core/parents';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useDraft } from '../../offline';
import { useWorkspace } from '../../session';
import { Button, DataList, joinDetails, ListRow } from '../../ui';
import { useStudentSearch } from '../students';
import { useDescribeConsent } from './useDescribeConsent';

interface GuardianListProps {
  consentStatus?: ConsentStatus;
  header: ReactNode;
  empty: { title: string; message: string };
  /** The WhatsApp button of each row. */
  messageButton?: {
    /** Rows that were sent a message with this key show a tick. */
    key: string;
    label: string;
    getAccessibleLabel: (name: string) => string;
    onPress: (guardian: Guardian) => Promise<void>;
  };
}

export function GuardianList({ consentStatus, header, empty, messageButton }: GuardianListProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const describeConsent = useDescribeConsent();
  const { workspaceId } = useWorkspace();
  const { search, searchInput, noMatchState } = useStudentSearch();
  const query = usePagedQuery(
    'parents.list',
    { workspaceId, consent: consentStatus, search },
    { keepsPreviousData: search !== '' },
  );
  // The ticks are stored, because a phone with little memory may close the app while WhatsApp is open.
  const { draft: sentKeysById, updateDraft } = useDraft<Record<string, string>>(
    `parent-messages:${workspaceId}:${consentStatus ?? 'reports'}`,
    {},
  );

  function describeGuardian({ consent, guardianName, guardianPhone }: Guardian): string {
    if (consent && (consentStatus || !consent.isGiven)) return describeConsent(consent);
    return joinDetails(guardianName, guardianPhone ? formatPhone(guardianPhone) : t('parents.noPhone'));
  }

  return (
    <DataList
      query={query}
      header={
        <>
          {header}
          {searchInput}
        </>
      }
      empty={noMatchState ?? { icon: HeartHandshake, ...empty }}
      renderRow={(guardian) => (
        <ListRow
          title={guardian.studentName}
          subtitle={describeGuardian(guardian)}
          onPress={() =>
            navigation.navigate('Student', { workspaceId, studentId: guardian.id, section: 'parents' })
          }
          controls={
            messageButton && (
              <Button
                variant="text"
                icon={sentKeysById[guardian.id] === messageButton.key ? Check : MessageCircle}
                label={messageButton.label}
                accessibleLabel={messageButton.getAccessibleLabel(guardian.studentName)}
                onPress={async () => {
                  await messageButton.onPress(guardian);
                  await updateDraft({ [guardian.id]: messageButton.key });
                }}
              />
            )
          }
        />
      )}
    />
  );
}
