import { View } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { createStyles, Row, Text } from '../../ui';

interface Mark {
  classKey: string;
  startsAt: string;
  /** Null when the student was not on that class's roster. */
  isPresent: boolean | null;
}

const APPEARANCES = {
  present: { labelKey: 'attendance.present', letterKey: 'attendance.presentLetter', color: 'success' },
  absent: { labelKey: 'attendance.absent', letterKey: 'attendance.absentLetter', color: 'onBrand' },
  unlisted: { labelKey: 'attendance.notOnRoll', letterKey: null, color: 'muted' },
} as const;

function getMarkState(isPresent: boolean | null): keyof typeof APPEARANCES {
  if (isPresent === null) return 'unlisted';
  return isPresent ? 'present' : 'absent';
}

/** One student's line of the register: a cell per class, with its day of the month and the mark. */
export function MarkCells({ marks }: { marks: Mark[] }) {
  const t = useTranslate();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  return (
    <Row wraps gap="xs" style={styles.cells}>
      {marks.map(({ classKey, startsAt, isPresent }) => {
        const state = getMarkState(isPresent);
        const { labelKey, letterKey, color } = APPEARANCES[state];
        return (
          <View
            key={classKey}
            accessible
            role="img"
            aria-label={`${formatDateTime(startsAt)}: ${t(labelKey)}`}
            style={[styles.cell, styles[state]]}
          >
            <Text variant="micro" align="center" color={color}>
              {`${new Date(startsAt).getDate()}\n${letterKey ? t(letterKey) : '–'}`}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { flexShrink: 1, paddingVertical: 2 },
  cell: { minWidth: 22, padding: 2, borderRadius: 4 },
  present: { backgroundColor: colors.successTint },
  absent: { backgroundColor: colors.danger },
  unlisted: { backgroundColor: colors.mutedTint },
}));
