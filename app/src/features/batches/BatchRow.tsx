import type { BatchSummary } from '@tuition/core/batches';
import type { ReactNode } from 'react';
import { BatchAvatar, ListRow, Row } from '../../ui';
import { useFormatSchedule } from './useFormatSchedule';

export function BatchRow({
  batch,
  onPress,
  children,
}: {
  batch: BatchSummary;
  onPress?: () => void;
  children?: ReactNode;
}) {
  const formatSchedule = useFormatSchedule();
  return (
    <ListRow
      leading={<BatchAvatar {...batch} />}
      title={batch.title}
      subtitle={formatSchedule(batch)}
      onPress={onPress}
    >
      <Row wraps>{children}</Row>
    </ListRow>
  );
}
