import { NOTIFICATION_KINDS, type NotificationKind } from '@tuition/core/notifications';
import { useState } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAccount } from '../../session';
import { Checkbox, Panel, QueryView, Screen, ScrollBody, Section, Stack, useFeedback } from '../../ui';
import { PushPermissionNotice } from './PushPermissionNotice';

const STAFF_ONLY_KINDS = new Set<NotificationKind>(['workspace']);
const STUDENT_ONLY_KINDS = new Set<NotificationKind>(['content', 'marks', 'announcements', 'workReminders']);

function KindCheckbox({ kind, isSavedAsEnabled }: { kind: NotificationKind; isSavedAsEnabled: boolean }) {
  const t = useTranslate();
  const { showError } = useFeedback();
  const setPreference = useApiWrite('notifications.setPreference');
  // The box follows the tap at once, and returns to the saved value if saving fails.
  const [chosenValue, setChosenValue] = useState<boolean | null>(null);

  async function saveChoice(isEnabled: boolean) {
    setChosenValue(isEnabled);
    try {
      await setPreference({ kind, isEnabled });
    } catch (error) {
      setChosenValue(null);
      showError(error);
    }
  }
  return (
    <Checkbox
      label={t(`notifications.kinds.${kind}`)}
      value={chosenValue ?? isSavedAsEnabled}
      onChange={saveChoice}
    />
  );
}

export default function NotificationSettingsScreen() {
  const t = useTranslate();
  const { memberships, students } = useAccount();
  const query = useApiQuery('notifications.getPreferences', undefined);
  const kinds = NOTIFICATION_KINDS.filter(
    (kind) => memberships.length > 0 || !STAFF_ONLY_KINDS.has(kind),
  ).filter((kind) => students.length > 0 || !STUDENT_ONLY_KINDS.has(kind));
  return (
    <Screen width="narrow" title={t('notifications.settings')}>
      <QueryView query={query}>
        {({ mutedKinds }) => (
          <ScrollBody>
            <PushPermissionNotice />
            <Section title={t('notifications.settingsHeading')}>
              <Panel>
                <Stack gap="none">
                  {kinds.map((kind) => (
                    <KindCheckbox key={kind} kind={kind} isSavedAsEnabled={!mutedKinds.includes(kind)} />
                  ))}
                </Stack>
              </Panel>
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
