import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';

export function useOpenStatement() {
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  return ({ studentId }: { studentId: string }) =>
    navigation.navigate('Student', { workspaceId, studentId, section: 'fees' });
}
