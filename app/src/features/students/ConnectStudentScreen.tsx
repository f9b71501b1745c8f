import { useQuery } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { hasErrorCode, useApiClient, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useAccount } from '../../session';
import { Button, EmptyState, Notice, QueryView, Screen, ScrollBody, Stack, Text } from '../../ui';
import { LinkInvitation } from './LinkInvitation';
import { buildLinkPreviewQuery } from './linkPreviewQuery';
import { useSelectStudent } from './useSelectedStudents';

/** Opens a personal link on a device that is signed in. */
export default function ConnectStudentScreen({ params: { token } }: ScreenProps<'ConnectStudent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const account = useAccount();
  const selectStudent = useSelectStudent();
  const claimLink = useApiWrite('students.claimLink');
  const query = useQuery(buildLinkPreviewQuery(useApiClient(), token));
  const hasEnded = hasErrorCode(query.error, 'GONE');
  const hasLinkLogin = account.isRestricted;

  useEffect(() => {
    // A child who signed in by link taps that same message to come back.
    if (hasEnded && hasLinkLogin) navigation.reset({ routes: [{ name: 'StudentTabs' }] });
  }, [hasEnded, hasLinkLogin, navigation]);

  async function connectStudent(studentName: string) {
    await claimLink({ token });
    await selectStudent(studentName);
    navigation.reset({ routes: [{ name: 'StudentTabs' }] });
  }

  return (
    <Screen width="narrow" title={t('students.link.title')}>
      {hasEnded ? (
        <EmptyState
          icon={Unlink}
          title={t('students.link.ended')}
          action={{ label: t('common.goHome'), onPress: () => navigation.popTo('Start') }}
        />
      ) : (
        <QueryView query={query}>
          {(preview) => (
            <ScrollBody>
              <LinkInvitation {...preview} />
              {hasLinkLogin ? (
                <Notice tone="warning" text={t('students.link.needsAccount', { name: account.name })} />
              ) : (
                <Stack gap="xs">
                  <Button
                    label={t('students.link.connect')}
                    onPress={() => connectStudent(preview.studentName)}
                  />
                  <Text variant="caption" align="center">
                    {t('students.link.connectHint', { account: account.email ?? account.name })}
                  </Text>
                </Stack>
              )}
            </ScrollBody>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
