import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api';
import { useTranslate } from '../../i18n';
import { ErrorNotice, QueryView, ScrollBody, Spinner, Text, type QueryState } from '../../ui';
import { DraftPanel } from './DraftPanel';
import { useWrittenDrafts } from './useWrittenDrafts';

interface RefusedDraftProps {
  draftName: string;
  error: unknown;
  /** Shown when there is no such draft. */
  fallback: ReactNode;
}

function RefusedDraft({ draftName, error, fallback }: RefusedDraftProps) {
  const t = useTranslate();
  const drafts = useWrittenDrafts();
  if (!drafts) return <Spinner />;
  const draft = drafts.find(({ name }) => name === draftName);
  if (!draft) return fallback;
  return (
    <ScrollBody gap="md">
      <ErrorNotice error={error} />
      <Text color="muted">{t('offline.draftKept')}</Text>
      <DraftPanel draft={draft} />
    </ScrollBody>
  );
}

/** A `QueryView` whose children edit a draft. When the server refuses the query, it shows that draft instead. */
export function DraftQueryView<Data>({
  query,
  draftName,
  children,
}: {
  query: QueryState<Data>;
  draftName: string;
  children: (data: Data) => ReactNode;
}) {
  const queryView = <QueryView query={query}>{children}</QueryView>;
  if (!hasErrorCode(query.error, 'NOT_FOUND', 'FORBIDDEN')) return queryView;
  return <RefusedDraft draftName={draftName} error={query.error} fallback={queryView} />;
}
