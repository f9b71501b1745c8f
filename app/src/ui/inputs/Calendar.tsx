import { addDaysToDate, getMonthOfDate, getWeekday } from '@tuition/core/common';
import { format } from 'date-fns/format';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n';
import { useNow } from '../../react/useNow';
import { Row } from '../layout';
import { MonthStepper } from '../PeriodStepper';
import { MAX_CELL_TEXT_SCALE, Text } from '../Text';
import { createStyles, RADIUS, TOUCH_TARGET_SIZE } from '../theme';
import { Touchable } from '../Touchable';

const WEEKDAYS = range(7);
// Every month shows six weeks, so that the arrows do not move between months.
const WEEK_INDEXES = range(6);

export function Calendar({ value, onChange }: { value: string | null; onChange: (date: string) => void }) {
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormat();
  const today = format(useNow(), 'yyyy-MM-dd');
  const [month, setMonth] = useState(getMonthOfDate(value ?? today));
  const firstCellDate = addDaysToDate(`${month}-01`, -getWeekday(`${month}-01`));

  function renderDay(date: string) {
    if (getMonthOfDate(date) !== month) return <View key={date} style={styles.cell} />;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date)}
        onPress={() => onChange(date)}
        style={[styles.cell, date === today && styles.today, date === value && styles.selected]}
      >
        <Text maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE} color={date === value ? 'onBrand' : 'text'}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <MonthStepper value={month} onChange={setMonth} />
      <Row gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {WEEK_INDEXES.map((weekIndex) => (
        <Row key={weekIndex} gap="none">
          {WEEKDAYS.map((weekday) => renderDay(addDaysToDate(firstCellDate, weekIndex * 7 + weekday)))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
}));
