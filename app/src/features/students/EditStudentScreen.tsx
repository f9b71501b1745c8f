import { formatPhone, type StudentParams } from '@tuition/core/common';
import { studentFieldsSchema } from '@tuition/core/enrolments';
import type { StudentDetails } from '@tuition/core/students';
import { useApiQuery, useApiWrite } from '../../api';
import { FormBody, TextField, useAssertUnchanged, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { QueryView, Screen } from '../../ui';
import { StudentDetailFields } from './StudentDetailFields';

function toFormValues({ name, rollNumber, contact }: StudentDetails) {
  return {
    ...contact,
    name,
    rollNumber,
    phone: contact?.phone && formatPhone(contact.phone),
    guardianPhone: contact?.guardianPhone && formatPhone(contact.guardianPhone),
  };
}

function EditStudentForm({ params, student }: { params: StudentParams; student: StudentDetails }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const assertUnchanged = useAssertUnchanged('students.get', params, toFormValues);
  const updateStudent = useApiWrite('students.update');
  const defaultValues = toFormValues(student);
  const form = useZodForm({
    schema: studentFieldsSchema,
    editsRecord: true,
    defaultValues,
    async onSubmit(fields) {
      await assertUnchanged(defaultValues);
      await updateStudent({ ...params, ...fields });
      navigation.popTo('Student', params);
    },
  });
  return (
    <FormBody form={form} submitLabel={t('students.save')}>
      <TextField
        form={form}
        name="name"
        label={t('students.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <StudentDetailFields form={form} />
    </FormBody>
  );
}

export default function EditStudentScreen({ params }: ScreenProps<'EditStudent'>) {
  const t = useTranslate();
  const query = useApiQuery('students.get', params);
  return (
    <Screen width="narrow" title={t('students.edit')}>
      <QueryView query={query}>
        {(student) => <EditStudentForm params={params} student={student} />}
      </QueryView>
    </Screen>
  );
}
