import { useQueries, useQuery, queryOptions } from '@tanstack/react-query';
import {
  getPaperPageIndex,
  PAPER_PAGE_SIZE,
  type StudentExam,
  type StudentExamParams,
} from '@tuition/core/exams';
import type { QuestionBody } from '@tuition/core/questions';
import { range } from 'es-toolkit';
import { buildQueryKey, useApiClient } from '../../../api';
import type { QueryState } from '../../../ui';
import { usePrefetchFiles } from '../../files';

/** A question on a PDF paper has no text of its own. */
const EMPTY_BODY: QuestionBody = { textBlocks: [], optionBlocks: [], pictures: [] };

/** Loads the page of question `index`, and then the other pages and their pictures, for use without a signal. */
export function useQuestionBody(
  params: StudentExamParams,
  exam: StudentExam,
  index: number,
): QueryState<QuestionBody> {
  const client = useApiClient();
  const hasPages = exam.source === 'bank';

  function buildPageQuery(pageIndex: number, enabled: boolean) {
    const input = { ...params, pageIndex };
    return queryOptions({
      enabled,
      queryKey: buildQueryKey('exams.getPaperPage', input),
      queryFn: () => client.callRoute('exams.getPaperPage', input),
      // A page never changes, so a loaded one is exempt from every refresh.
      staleTime: ({ state }) => (state.data ? 'static' : 0),
    });
  }

  const {
    data: page,
    error,
    fetchStatus,
    refetch,
  } = useQuery(buildPageQuery(getPaperPageIndex(index), hasPages));
  const pageIndexes = range(Math.ceil(exam.questions.length / PAPER_PAGE_SIZE));
  const pageQueries = useQueries({
    queries: pageIndexes.map((pageIndex) => buildPageQuery(pageIndex, page !== undefined)),
  });
  usePrefetchFiles(
    params.workspaceId,
    pageQueries.flatMap(({ data = [] }) => data.flatMap(({ pictures }) => pictures)),
  );
  return { data: hasPages ? page?.[index % PAPER_PAGE_SIZE] : EMPTY_BODY, error, fetchStatus, refetch };
}
