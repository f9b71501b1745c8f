import type { StudentParams } from '@tuition/core/common';
import { useAppNavigation } from '../../navigation';
import { StudentMarksList } from './StudentMarksList';

export default function StudentMarksSection({ params }: { params: StudentParams }) {
  const navigation = useAppNavigation();
  const { workspaceId } = params;
  return (
    <StudentMarksList
      params={params}
      onOpenMark={({ id, batchId, contentId }) =>
        navigation.navigate('Evaluate', { workspaceId, batchId, contentId, submissionId: id })
      }
    />
  );
}
