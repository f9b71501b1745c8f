import type { HolidaySummary } from '@tuition/core/timetable';
import { uniq } from 'es-toolkit';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { DataList, IconButton, joinDetails, ListRow, Screen, useConfirm } from '../../ui';
import { HolidaySheet } from './HolidaySheet';

export default function HolidaysScreen({ params }: ScreenProps<'Holidays'>) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const confirmAction = useConfirm();
  const canManage = useWorkspace().hasPermission('holidays.manage');
  const query = useApiQuery('timetable.listHolidays', params);
  const removeHoliday = useApiWrite('timetable.removeHoliday');
  const [isAdding, setIsAdding] = useState(false);

  async function confirmRemoval({ id, name }: HolidaySummary) {
    const request = {
      title: t('timetable.holidays.remove'),
      message: t('timetable.holidays.removeMessage', { name }),
      confirmLabel: t('timetable.holidays.remove'),
    };
    if (await confirmAction(request)) await removeHoliday({ ...params, holidayId: id });
  }

  return (
    <Screen
      width="narrow"
      title={t('timetable.holidays.title')}
      mainAction={
        canManage && { label: t('timetable.holidays.add'), icon: Plus, onPress: () => setIsAdding(true) }
      }
    >
      <DataList
        query={query}
        empty={{
          icon: CalendarOff,
          title: t('timetable.holidays.emptyTitle'),
          message: t('timetable.holidays.emptyMessage'),
        }}
        renderRow={(holiday) => (
          <ListRow
            title={holiday.name}
            subtitle={joinDetails(
              uniq([holiday.firstDate, holiday.lastDate]).map(formatDate).join(' – '),
              holiday.batchTitle ?? t('timetable.allBatches'),
            )}
            controls={
              canManage && (
                <IconButton
                  icon={Trash}
                  label={t('timetable.holidays.removeNamed', { name: holiday.name })}
                  onPress={() => confirmRemoval(holiday)}
                />
              )
            }
          />
        )}
      />
      {isAdding && <HolidaySheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
