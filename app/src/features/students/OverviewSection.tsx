import type { StudentParams } from '@tuition/core/common';
import { useApiQuery } from '../../api';
import { useWorkspace } from '../../session';
import { Columns, QueryView, ScrollBody, Stack } from '../../ui';
import { StudentBatchesSection } from '../enrolments';
import { ContactSection } from './ContactSection';
import { LoginSection } from './LoginSection';

export default function OverviewSection({ params }: { params: StudentParams }) {
  const query = useApiQuery('students.get', params);
  const canManage = useWorkspace().hasPermission('students.manage');
  return (
    <QueryView query={query}>
      {(student) => (
        <ScrollBody>
          <Columns>
            {student.contact && (
              <ContactSection params={params} name={student.name} contact={student.contact} />
            )}
            <Stack gap="xl">
              <StudentBatchesSection student={student} />
              {canManage && <LoginSection params={params} student={student} />}
            </Stack>
          </Columns>
        </ScrollBody>
      )}
    </QueryView>
  );
}
