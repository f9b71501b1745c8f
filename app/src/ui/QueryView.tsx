import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { useTranslate } from '../i18n';
import { EmptyState } from './EmptyState';
import { Stack } from './layout';
import { useColors } from './theme';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => Promise<unknown>;
};

export function Spinner() {
  const t = useTranslate();
  return (
    <Stack padding="xxl">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().brand} />
    </Stack>
  );
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  const t = useTranslate();
  if (query.fetchStatus === 'paused')
    return (
      <EmptyState icon={WifiOff} title={t('offline.notSavedTitle')} message={t('offline.notSavedMessage')} />
    );
  if (!query.error) return <Spinner />;
  const { key, params } = getErrorMessage(query.error);
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('errors.loadFailed')}
      message={t(key, params)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Renders `children` with the query's data, cached or fresh, and the query's state while there is none. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
