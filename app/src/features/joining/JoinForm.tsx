import { formatRupees, type StudentBatchParams } from '@tuition/core/common';
import { joinFieldsSchema, type JoinPreview } from '@tuition/core/joining';
import { useApiWrite } from '../../api';
import { ChoiceField, SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAccount } from '../../session';
import { Notice, Row, RowGroup, ScrollBody, Stack, Text, WorkspaceAvatar } from '../../ui';
import { BatchRow } from '../batches';
import { useSelectedStudents, useSelectStudent } from '../students';

export function JoinForm({
  code,
  preview,
  isForSibling,
  onJoined,
}: {
  code: string;
  preview: JoinPreview;
  isForSibling: boolean;
  onJoined: (params: StudentBatchParams) => void;
}) {
  const t = useTranslate();
  const account = useAccount();
  const [selectedStudent] = useSelectedStudents();
  const selectStudent = useSelectStudent();
  const joinBatch = useApiWrite('joining.join');
  const knownNames = preview.students.filter((student) => !student.isEnrolled).map((student) => student.name);
  const form = useZodForm({
    schema: joinFieldsSchema.pick({ studentName: true }),
    defaultValues: {
      studentName: isForSibling ? '' : (knownNames[0] ?? selectedStudent?.name ?? account.name),
    },
    async onSubmit({ studentName }) {
      const params = await joinBatch({ code, studentName });
      await selectStudent(studentName);
      onJoined(params);
    },
  });

  return (
    <ScrollBody gap="lg">
      <Row gap="md">
        <WorkspaceAvatar name={preview.workspaceName} logoPath={preview.logoPath} />
        <Stack fills gap="none">
          <Text variant="title">{preview.workspaceName}</Text>
          <Text color="muted">{preview.city}</Text>
        </Stack>
      </Row>
      <RowGroup>
        <BatchRow batch={preview.batch}>
          <Text variant="caption">
            {t('batches.feePerMonth', { amount: formatRupees(preview.feeMonthlyInr) })}
          </Text>
        </BatchRow>
      </RowGroup>
      {preview.isFull ? (
        <Notice tone="warning" text={t('joining.batchFull')} />
      ) : (
        <>
          {knownNames.length > 1 && (
            <ChoiceField
              form={form}
              name="studentName"
              label={t('joining.whoIsJoining')}
              options={knownNames.map((name) => ({ value: name, label: name }))}
            />
          )}
          <TextField
            form={form}
            name="studentName"
            label={t('joining.studentName')}
            hint={selectedStudent && !isForSibling ? t('joining.siblingNameHint') : undefined}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton form={form} submitLabel={t('joining.confirm')} />
        </>
      )}
    </ScrollBody>
  );
}
