import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getPaperPageIndex, type StudentExam, type StudentExamParams } from '@tuition/core/exams';
import { buildQueryKey, useApiClient } from '../../../api';

/**
 * Reads an exam once `position`, the shown question's, is known. Which question that is depends on the
 * student's order, so without a cached order the same request brings the question's page and solution.
 */
export function useStudentExam(params: StudentExamParams, position: number | undefined) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey('exams.getForStudent', params);

  async function fetchExam(): Promise<StudentExam> {
    const cachedExam = queryClient.getQueryData<StudentExam>(queryKey);
    const isPaperOpen = Boolean(cachedExam?.attempt ?? cachedExam?.releasedAt);
    const { questionAtPosition, ...exam } = await client.callRoute(
      'exams.getForStudent',
      isPaperOpen ? params : { ...params, position },
    );
    if (questionAtPosition) {
      const { index, page, solution } = questionAtPosition;
      const pageInput = { ...params, pageIndex: getPaperPageIndex(index) };
      queryClient.setQueryData(buildQueryKey('exams.getPaperPage', pageInput), page);
      if (solution)
        queryClient.setQueryData(buildQueryKey('exams.getSolution', { ...params, index }), solution);
    }
    return exam;
  }

  return useQuery({
    queryKey,
    queryFn: fetchExam,
    enabled: position !== undefined,
    subscribed: useIsFocused(),
  });
}
