import { getWeekRange } from '@tuition/core/timetable';
import { lightFormat } from 'date-fns/lightFormat';
import { useNow } from '../../react/useNow';

/** The Monday of this week on the device. A week is always requested by its Monday, so that it has one cache key. */
export function useCurrentWeekStart(): string {
  return getWeekRange(lightFormat(useNow(), 'yyyy-MM-dd')).firstDate;
}
