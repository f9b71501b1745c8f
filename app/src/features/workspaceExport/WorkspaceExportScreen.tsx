import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useWorkspace } from '../../session';
import { Checkbox, Notice, Panel, Screen, ScrollBody, Stack, Text } from '../../ui';

export default function WorkspaceExportScreen() {
  const t = useTranslate();
  const { serverUrl } = useAdapters();
  const { workspaceId, workspaceName } = useWorkspace();
  const createDownload = useApiWrite('workspaceExport.createDownload');
  const [includesFiles, setIncludesFiles] = useState(true);
  const [startedUrl, setStartedUrl] = useState<string | null>(null);

  async function startDownload() {
    const { downloadPath } = await createDownload({ workspaceId, includesFiles });
    await Linking.openURL(serverUrl + downloadPath);
    setStartedUrl(serverUrl + downloadPath);
  }

  return (
    <Screen
      width="narrow"
      title={t('workspaceExport.title')}
      mainAction={{ label: t('workspaceExport.download'), icon: Download, onPress: startDownload }}
    >
      <ScrollBody gap="lg">
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            {t('workspaceExport.headline')}
          </Text>
          <Text color="muted">{t('workspaceExport.intro', { workspace: workspaceName })}</Text>
        </Stack>
        <Panel>
          <Checkbox
            label={t('workspaceExport.includeFiles')}
            hint={t('workspaceExport.includeFilesHint')}
            value={includesFiles}
            onChange={setIncludesFiles}
          />
        </Panel>
        <Notice tone="muted" icon={Lock} text={t('workspaceExport.privacy')} />
        {startedUrl !== null && (
          <Notice
            tone="success"
            text={t('workspaceExport.started')}
            // A pop-up blocker stops a URL that opens after a slow request, and allows one that opens on a tap.
            action={{ label: t('workspaceExport.openAgain'), onPress: () => Linking.openURL(startedUrl) }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
