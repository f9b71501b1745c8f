import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import {
  Button,
  Notice,
  Panel,
  QrCode,
  QueryView,
  Screen,
  ScrollBody,
  Stack,
  Text,
  useConfirm,
  useSharing,
} from '../../ui';

export default function BatchInviteScreen({ params }: ScreenProps<'BatchInvite'>) {
  const t = useTranslate();
  const { workspaceName } = useWorkspace();
  const { copyText, shareText } = useSharing();
  const confirmAction = useConfirm();
  const query = useApiQuery('batches.get', params);
  const regenerateCode = useApiWrite('batches.regenerateCode');

  async function confirmRegeneration() {
    const request = {
      title: t('batches.regenerate'),
      message: t('batches.regenerateMessage'),
      confirmLabel: t('batches.regenerate'),
    };
    if (await confirmAction(request)) await regenerateCode(params);
  }

  return (
    <Screen width="narrow" title={t('batches.invite')} subtitle={query.data?.title}>
      <QueryView query={query}>
        {({ title, admission }) => {
          if (!admission)
            return (
              <ScrollBody>
                <Notice tone="warning" text={t('errors.forbidden')} />
              </ScrollBody>
            );
          const { joinCode, inviteUrl } = admission;
          const inviteMessage = t('batches.inviteMessage', {
            batch: title,
            workspace: workspaceName,
            link: inviteUrl,
            code: joinCode,
          });
          return (
            <ScrollBody gap="md">
              <Text color="muted">{t('batches.inviteIntro')}</Text>
              <Panel>
                <QrCode text={inviteUrl} label={t('batches.qrLabel')} />
                <Stack gap="none">
                  <Text variant="caption" align="center">
                    {t('batches.joinCode')}
                  </Text>
                  <Text selectable variant="display" align="center" style={{ letterSpacing: 4 }}>
                    {joinCode}
                  </Text>
                  <Text selectable variant="caption" align="center">
                    {inviteUrl}
                  </Text>
                </Stack>
              </Panel>
              <Button icon={Share2} label={t('batches.shareLink')} onPress={() => shareText(inviteMessage)} />
              <Button
                variant="secondary"
                icon={Copy}
                label={t('batches.copyCode')}
                onPress={() => copyText(joinCode)}
              />
              <Button
                variant="text"
                icon={RefreshCw}
                label={t('batches.regenerate')}
                onPress={confirmRegeneration}
              />
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}
