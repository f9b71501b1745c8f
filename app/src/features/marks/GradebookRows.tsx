import { View } from 'react-native';
import type { PageItem, RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import { createStyles, spacing, Text, Touchable, useIsStackedLayout, useIsWideLayout } from '../../ui';

/** Percentages below this are shown in the danger colour. */
const LOW_PERCENT = 40;

type Columns = RouteOutput<'marks.getGradebook'>['columns'];

export function GradebookHeader({
  columns,
  onOpenColumn,
}: {
  columns: Columns;
  onOpenColumn: (column: Columns[number]) => void;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.row, styles.header]}>
      {!isStacked && (
        <Text variant="micro" color="muted" style={styles.name}>
          {t('submissions.student')}
        </Text>
      )}
      {columns.map((column) => (
        <Touchable
          key={column.id}
          onPress={() => onOpenColumn(column)}
          style={[styles.cell, styles.columnButton]}
        >
          <Text
            variant="micro"
            color="brand"
            align="right"
            numberOfLines={2}
            style={isWide && styles.wideColumnTitle}
          >
            {column.title}
          </Text>
          <Text variant="micro" color="muted" align="right">
            {t('submissions.outOf', { maximum: column.maxMarks ?? 0 })}
          </Text>
        </Touchable>
      ))}
      <Text variant="micro" color="muted" align="right" style={styles.cell}>
        {t('marks.average')}
      </Text>
    </View>
  );
}

export function GradebookRow({ row, onPress }: { row: PageItem<'marks.getGradebook'>; onPress: () => void }) {
  const t = useTranslate();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { averagePercent } = row;
  const isLow = averagePercent !== null && averagePercent < LOW_PERCENT;
  return (
    <Touchable onPress={onPress} style={[styles.row, isStacked && styles.stackedRow]}>
      <Text variant="label" numberOfLines={2} style={isStacked ? styles.stackedName : styles.name}>
        {row.studentName}
      </Text>
      {row.marks.map((marks, index) => (
        <Text key={index} align="right" color={marks === null ? 'muted' : 'text'} style={styles.cell}>
          {marks ?? '–'}
        </Text>
      ))}
      <Text variant="strong" align="right" color={isLow ? 'danger' : 'text'} style={styles.cell}>
        {averagePercent === null ? '–' : t('marks.percent', { percent: averagePercent })}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'flex-end', backgroundColor: colors.mutedTint },
  name: { flex: 1.8 },
  stackedRow: { flexWrap: 'wrap' },
  stackedName: { width: '100%' },
  cell: { flex: 1 },
  columnButton: { justifyContent: 'flex-end' },
  wideColumnTitle: { marginLeft: spacing.md },
}));
