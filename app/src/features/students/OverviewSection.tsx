import type { StudentParams } from '@tuition/core/common';
import { useState } from 'react';
import { useApiQuery, useApiWrite, type RouteOutput } from '../../api';
import { useWorkspace } from '../../session';
import { Columns, QueryView, ScrollBody, Stack } from '../../ui';
import { StudentBatchesSection } from '../enrolments';
import { ContactSection } from './ContactSection';
import { LoginSection } from './LoginSection';
import { PersonalLinkSheet } from './PersonalLinkSheet';

export default function OverviewSection({ params }: { params: StudentParams }) {
  const query = useApiQuery('students.get', params);
  const createLink = useApiWrite('students.createLink');
  const [link, setLink] = useState<RouteOutput<'students.createLink'> | null>(null);
  const canManage = useWorkspace().hasPermission('students.manage');
  return (
    <QueryView query={query}>
      {(student) => (
        <ScrollBody>
          <Columns>
            {student.contact && (
              <ContactSection params={params} student={student} contact={student.contact} />
            )}
            <Stack gap="xl">
              <StudentBatchesSection student={student} />
              {canManage && (
                <LoginSection
                  params={params}
                  student={student}
                  onCreateLink={() => createLink(params).then(setLink)}
                />
              )}
            </Stack>
          </Columns>
          {link && <PersonalLinkSheet student={student} link={link} onClose={() => setLink(null)} />}
        </ScrollBody>
      )}
    </QueryView>
  );
}
