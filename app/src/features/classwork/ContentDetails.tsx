import type { Content } from '@tuition/core/classwork';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, Row, Stack, Text } from '../../ui';
import { AttachmentList } from '../files';

export function ContentDetails({ workspaceId, content }: { workspaceId: string; content: Content }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  return (
    <Stack gap="md">
      <Text variant="title">{content.title}</Text>
      <Row wraps>
        {content.dueAt !== null && (
          <Badge label={t('content.due', { time: formatDateTime(content.dueAt) })} />
        )}
        {content.maxMarks !== null && <Badge label={t('content.marksTotal', { count: content.maxMarks })} />}
      </Row>
      {content.body !== '' && <Text selectable>{content.body}</Text>}
      <AttachmentList workspaceId={workspaceId} files={content.attachments} />
    </Stack>
  );
}
