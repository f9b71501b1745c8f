import { formatPhone } from '@tuition/core/common';
import type { ConsentStatus, Guardian } from '@tuition/core/parents';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, DataList, joinDetails, ListRow } from '../../ui';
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
  const query = usePagedQuery('parents.list', { workspaceId, consent: consentStatus });
  const [sentKeysById, setSentKeysById] = useState<Record<string, string>>({});

  function describeGuardian({ consent, guardianName, guardianPhone }: Guardian): string {
    if (consent && (consentStatus || !consent.isGiven)) return describeConsent(consent);
    return joinDetails(guardianName, guardianPhone ? formatPhone(guardianPhone) : t('parents.noPhone'));
  }

  return (
    <DataList
      query={query}
      header={header}
      empty={{ icon: HeartHandshake, ...empty }}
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
                  setSentKeysById((keys) => ({ ...keys, [guardian.id]: messageButton.key }));
                }}
              />
            )
          }
        />
      )}
    />
  );
}
