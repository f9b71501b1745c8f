import { announcementFieldsSchema } from '@tuition/core/announcements';
import type { StaffBatch } from '@tuition/core/batches';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useWatch } from 'react-hook-form';
import { useApiQuery, useApiWrite } from '../../api';
import { FormBody, SelectField, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { EmptyState, QueryView, Screen, useFeedback } from '../../ui';

/** The schema parses a blank `batchId` as the whole workspace. */
const ALL_STUDENTS_VALUE = '';

function AnnouncementForm({ batches }: { batches: StaffBatch[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const { workspaceId, hasPermission } = useWorkspace();
  const sendAnnouncement = useApiWrite('announcements.send');
  const audienceOptions = [
    ...(hasPermission('announcements.workspace')
      ? [{ value: ALL_STUDENTS_VALUE, label: t('announcements.allStudents') }]
      : []),
    ...batches.map(({ id, title }) => ({ value: id, label: title })),
  ];
  const form = useZodForm({
    schema: announcementFieldsSchema,
    defaultValues: { batchId: audienceOptions[0]?.value, title: '', body: '' },
    async onSubmit(fields) {
      const { id } = await sendAnnouncement({ workspaceId, ...fields });
      showToast(t('announcements.sent'));
      navigation.replace('Announcement', { workspaceId, announcementId: id });
    },
  });
  const batchId = useWatch({ control: form.control, name: 'batchId' });
  const batch = batches.find(({ id }) => id === batchId);

  return (
    <FormBody form={form} submitLabel={t('announcements.send')}>
      <SelectField
        form={form}
        name="batchId"
        label={t('announcements.audienceLabel')}
        options={audienceOptions}
        hint={
          batch
            ? t('announcements.audienceSize', { count: batch.activeCount })
            : t('announcements.allStudentsHint')
        }
      />
      <TextField form={form} name="title" label={t('announcements.titleLabel')} />
      <TextField
        form={form}
        name="body"
        label={t('announcements.bodyLabel')}
        multiline
        style={{ minHeight: 180 }}
      />
    </FormBody>
  );
}

export default function NewAnnouncementScreen({ params: { workspaceId } }: ScreenProps<'NewAnnouncement'>) {
  const t = useTranslate();
  const { hasPermission } = useWorkspace();
  const query = useApiQuery('batches.list', { workspaceId, state: 'running' });
  return (
    <Screen width="narrow" title={t('announcements.create')}>
      <QueryView query={query}>
        {(batches) =>
          batches.length > 0 || hasPermission('announcements.workspace') ? (
            <AnnouncementForm batches={batches} />
          ) : (
            <EmptyState
              icon={LibraryBig}
              title={t('announcements.noBatchesTitle')}
              message={t('announcements.noBatchesMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
