import {
  buildClassId,
  classNoteFieldsSchema,
  getWeekRange,
  type ClassParams,
  type WeekClass,
} from '@tuition/core/timetable';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { SubmitButton, TextField, useAssertUnchanged, useZodForm } from '../../forms';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace, useWorkspaceToday } from '../../session';
import { ListRow, Notice, RowGroup, Sheet, Text, useFeedback } from '../../ui';
import { ClassTimeForm } from './ClassTimeForm';

interface ClassSheetProps {
  details: WeekClass;
  onClose: () => void;
}

interface StepProps extends ClassSheetProps {
  params: ClassParams;
}

type Step = 'actions' | 'move' | 'cancel';

function toFormValues({ batchId, time, note }: WeekClass) {
  return { batchId, ...time, note };
}

function MoveForm({ details, params, onClose }: StepProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const weekParams = { workspaceId: params.workspaceId, date: getWeekRange(details.time.date).firstDate };
  const assertUnchanged = useAssertUnchanged('timetable.getWeek', weekParams, ({ classes }) => {
    const storedClass = classes.find((candidate) => buildClassId(candidate) === buildClassId(details));
    return storedClass && toFormValues(storedClass);
  });
  const moveClass = useApiWrite('timetable.moveClass');
  const defaultValues = toFormValues(details);
  return (
    <ClassTimeForm
      editsRecord
      defaultValues={defaultValues}
      submitLabel={t('timetable.moveClass')}
      onSubmit={async (fields) => {
        await assertUnchanged(defaultValues);
        await moveClass({ ...params, ...fields });
        showToast(t('timetable.classMoved'));
        onClose();
      }}
    />
  );
}

function CancelForm({ params, onClose }: StepProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const cancelClass = useApiWrite('timetable.cancelClass');
  const form = useZodForm({
    schema: classNoteFieldsSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await cancelClass({ ...params, note });
      showToast(t('timetable.classCancelled'));
      onClose();
    },
  });
  return (
    <>
      <Notice text={t('timetable.studentsAreTold')} />
      <TextField form={form} name="note" label={t('timetable.note')} isOptional />
      <SubmitButton form={form} submitLabel={t('timetable.cancelClass')} />
    </>
  );
}

function ClassActions({ details, params, onClose, onStep }: StepProps & { onStep: (step: Step) => void }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const today = useWorkspaceToday();
  const restoreClass = useApiWrite('timetable.restoreClass');
  const isCancelled = details.status === 'cancelled';
  const isChangeable = !isCancelled && details.attendance === null;

  function openAttendance() {
    onClose();
    navigation.navigate('Attendance', params);
  }

  function openBatch() {
    onClose();
    navigation.navigate('Batch', { workspaceId: params.workspaceId, batchId: params.batchId });
  }

  async function restoreAndClose() {
    onClose();
    await restoreClass(params);
    showToast(t('timetable.classRestored'));
  }

  return (
    <>
      {details.clashingBatchTitle !== null && (
        <Notice tone="warning" text={t('timetable.clashWarning', { batches: details.clashingBatchTitle })} />
      )}
      <RowGroup>
        {!isCancelled && details.time.date <= today && (
          <ListRow
            icon={UserCheck}
            title={t(details.attendance ? 'attendance.open' : 'attendance.take')}
            onPress={openAttendance}
          />
        )}
        {isChangeable && (
          <ListRow icon={CalendarClock} title={t('timetable.moveClass')} onPress={() => onStep('move')} />
        )}
        {isChangeable && (
          <ListRow icon={CalendarX} title={t('timetable.cancelClass')} onPress={() => onStep('cancel')} />
        )}
        {isCancelled && (
          <ListRow
            icon={Undo2}
            title={t('timetable.restoreClass')}
            trailing={null}
            onPress={restoreAndClose}
          />
        )}
        <ListRow icon={LibraryBig} title={t('timetable.openBatch')} onPress={openBatch} />
      </RowGroup>
    </>
  );
}

/** One sheet holds every step, because iOS cannot present a modal while another is closing. */
export function ClassSheet({ details, onClose }: ClassSheetProps) {
  const { formatDateTime, formatTime } = useFormat();
  const { workspaceId } = useWorkspace();
  const [step, setStep] = useState<Step>('actions');
  const params = { workspaceId, batchId: details.batchId, classKey: details.classKey };
  const stepProps = { details, params, onClose };
  return (
    <Sheet title={details.batchTitle} onClose={onClose}>
      <Text color="muted">{`${formatDateTime(details.startsAt)} – ${formatTime(details.endsAt)}`}</Text>
      {step === 'actions' && <ClassActions {...stepProps} onStep={setStep} />}
      {step === 'move' && <MoveForm {...stepProps} />}
      {step === 'cancel' && <CancelForm {...stepProps} />}
    </Sheet>
  );
}
