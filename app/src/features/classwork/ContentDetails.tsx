import type { Content } from '@tuition/core/classwork';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { Linking } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, ListRow, Row, RowGroup, Stack, Text } from '../../ui';
import { AttachmentList } from '../files';
import { RichText } from '../richText';

function getHostName(url: string): string | undefined {
  return url.split(/[/?#]/)[2];
}

export function ContentDetails({ workspaceId, content }: { workspaceId: string; content: Content }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const badgeLabels = [
    content.dueAt !== null && t('content.due', { time: formatDateTime(content.dueAt) }),
    content.answerMode === 'paper' && t('content.onPaper'),
    content.maxMarks !== null && t('content.marksTotal', { count: content.maxMarks }),
  ].filter((label) => label !== false);
  return (
    <Stack gap="md">
      <Stack gap="none">
        {content.topic !== '' && <Text variant="caption">{content.topic}</Text>}
        <Text variant="title">{content.title}</Text>
      </Stack>
      {badgeLabels.length > 0 && (
        <Row wraps>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </Row>
      )}
      {content.bodyBlocks.length > 0 && <RichText blocks={content.bodyBlocks} />}
      <RowGroup>
        {content.videoUrls.map((url) => (
          <ListRow
            key={url}
            icon={CirclePlay}
            color="brand"
            title={t('content.watchVideo')}
            subtitle={getHostName(url)}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </RowGroup>
      <AttachmentList workspaceId={workspaceId} files={content.attachments} />
    </Stack>
  );
}
