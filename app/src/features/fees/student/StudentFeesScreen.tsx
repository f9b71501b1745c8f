import { useTranslate } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { useAccount } from '../../../session';
import { joinDetails, Screen, ScrollBody } from '../../../ui';
import { OwnStatement } from './OwnStatement';

/** One Student's fees. A notification opens it, since a login may have several Students. */
export default function StudentFeesScreen({
  params: { workspaceId, studentId },
}: ScreenProps<'StudentFees'>) {
  const t = useTranslate();
  const student = useAccount().students.find((candidate) => candidate.studentId === studentId);
  return (
    <Screen title={t('fees.title')} subtitle={joinDetails(student?.name, student?.workspaceName)}>
      <ScrollBody gap="lg">
        <OwnStatement workspaceId={workspaceId} studentId={studentId} />
      </ScrollBody>
    </Screen>
  );
}
