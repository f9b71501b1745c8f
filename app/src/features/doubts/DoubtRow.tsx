import type { DoubtSummary } from '@tuition/core/doubts';
import { useFormat, useTranslate } from '../../i18n';
import { Avatar, Badge, joinDetails, ListRow, Row, spacing, Text } from '../../ui';
import { DoubtStatusBadge } from './DoubtStatusBadge';

export function DoubtRow({
  doubt,
  batchTitle,
  onPress,
}: {
  doubt: DoubtSummary;
  batchTitle?: string;
  onPress: () => void;
}) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const { studentName, excerpt, hasPhoto, replyCount } = doubt;
  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={joinDetails(batchTitle, formatDateTime(doubt.lastPostedAt))}
      trailing={null}
      onPress={onPress}
    >
      <Text numberOfLines={2}>{excerpt || t('doubts.photoOnly')}</Text>
      <Row wraps style={{ marginTop: spacing.xs }}>
        <DoubtStatusBadge status={doubt.status} />
        {doubt.isPrivate && <Badge label={t('doubts.private')} />}
        <Text variant="caption">
          {joinDetails(
            hasPhoto && excerpt && t('doubts.photo'),
            replyCount > 0 && t('doubts.replyCount', { count: replyCount }),
          )}
        </Text>
      </Row>
    </ListRow>
  );
}
