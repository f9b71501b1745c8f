import { meetingFieldsSchema } from '@tuition/core/live';
import { useState } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { FormBody, TextField, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Checkbox, Notice, QueryView, Screen, SearchInput, Section, Text } from '../../ui';

interface Invitee {
  id: string;
  name: string;
  batchTitle?: string;
}

interface InviteeCheckboxesProps {
  invitees: Invitee[];
  value: string[];
  onChange: (ids: string[]) => void;
}

function InviteeCheckboxes({ invitees, value, onChange }: InviteeCheckboxesProps) {
  return invitees.map(({ id, name, batchTitle }) => (
    <Checkbox
      key={id}
      label={name}
      hint={batchTitle}
      value={value.includes(id)}
      onChange={(isChosen) => onChange(isChosen ? [...value, id] : value.filter((other) => other !== id))}
    />
  ));
}

export default function NewMeetingScreen({ params }: ScreenProps<'NewMeeting'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [chosenStudents, setChosenStudents] = useState<Invitee[]>([]);
  const query = useApiQuery('live.listInvitees', { ...params, search }, { keepsPreviousData: true });
  const startMeeting = useApiWrite('live.startMeeting');
  const form = useZodForm({
    schema: meetingFieldsSchema,
    defaultValues: { title: '', studentIds: [], staffUserIds: [] },
    async onSubmit(fields) {
      const { id: liveSessionId } = await startMeeting({ ...params, ...fields });
      navigation.replace('LiveRoom', { ...params, liveSessionId });
    },
  });
  const staffField = useFieldBinding(form, 'staffUserIds');
  const studentField = useFieldBinding(form, 'studentIds');

  // Students who were chosen in an earlier search stay listed, so that they can be seen and unticked.
  const foundStudents: Invitee[] = query.data?.students ?? [];
  const listedStudents = [
    ...chosenStudents.filter((student) => !foundStudents.some(({ id }) => id === student.id)),
    ...foundStudents,
  ];

  function chooseStudents(studentIds: string[]) {
    setChosenStudents(listedStudents.filter(({ id }) => studentIds.includes(id)));
    studentField.onChange(studentIds);
  }

  return (
    <Screen width="narrow" title={t('live.meetings.create')}>
      <FormBody form={form} submitLabel={t('live.meetings.start')}>
        <TextField
          form={form}
          name="title"
          label={t('live.meetings.topic')}
          hint={t('live.meetings.topicHint')}
        />
        {studentField.error ? <Notice tone="danger" text={studentField.error} /> : null}
        <QueryView query={query}>
          {({ staff, hasMoreStudents }) => (
            <>
              {staff.length > 0 && (
                <Section title={t('live.meetings.staff')}>
                  <InviteeCheckboxes
                    invitees={staff}
                    value={staffField.value}
                    onChange={staffField.onChange}
                  />
                </Section>
              )}
              <Section title={t('live.meetings.students')}>
                <SearchInput label={t('live.meetings.searchStudents')} onSearch={setSearch} />
                <InviteeCheckboxes
                  invitees={listedStudents}
                  value={studentField.value}
                  onChange={chooseStudents}
                />
                {foundStudents.length === 0 && <Text color="muted">{t('live.meetings.noStudents')}</Text>}
                {hasMoreStudents && <Text color="muted">{t('live.meetings.moreStudents')}</Text>}
              </Section>
            </>
          )}
        </QueryView>
      </FormBody>
    </Screen>
  );
}
