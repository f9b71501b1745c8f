import type { TimetableClass } from '@tuition/core/timetable';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, createStyles, getBatchColor, Row, spacing, Text, Touchable, useColors } from '../../ui';

const TONES_BY_STATUS = { extra: 'info', moved: 'warning', cancelled: 'danger' } as const;

interface ClassCardProps {
  details: TimetableClass;
  onPress?: () => void;
  /** More badges. */
  children?: ReactNode;
}

function ClassStatusBadge({ status }: Pick<TimetableClass, 'status'>) {
  const t = useTranslate();
  if (status === 'weekly') return null;
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`timetable.statuses.${status}`)} />;
}

export function ClassCard({ details, onPress, children }: ClassCardProps) {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const { formatTime, formatDateTime } = useFormat();
  const isCancelled = details.status === 'cancelled';
  const style = [styles.card, { borderColor: isCancelled ? colors.rule : getBatchColor(details.colorIndex) }];
  const content = (
    <>
      <Text variant="strong" style={isCancelled && styles.struckText}>
        {details.batchTitle}
      </Text>
      <Text variant="caption">{`${formatTime(details.startsAt)} – ${formatTime(details.endsAt)}`}</Text>
      {details.movedFrom !== null && !isCancelled && (
        <Text variant="caption">{t('timetable.movedFrom', { time: formatDateTime(details.movedFrom) })}</Text>
      )}
      {details.note !== '' && <Text variant="caption">{details.note}</Text>}
      <Row wraps gap="xs">
        <ClassStatusBadge status={details.status} />
        {children}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Marks the usual day of a class that was moved to another. */
export function MovedAwayCard({ details }: { details: TimetableClass }) {
  const t = useTranslate();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  return (
    <View style={styles.card}>
      <Text variant="strong" style={styles.struckText}>
        {details.batchTitle}
      </Text>
      <Text variant="caption">
        {details.status === 'cancelled'
          ? t('timetable.statuses.cancelled')
          : t('timetable.movedTo', { time: formatDateTime(details.startsAt) })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderLeftWidth: 4, borderColor: colors.rule, paddingLeft: spacing.sm, justifyContent: 'center' },
  struckText: { color: colors.muted, textDecorationLine: 'line-through' },
}));
