import { useTranslate } from '../../i18n';
import { Button, Notice, Spinner, type QueryState } from '../../ui';
import { SignInLayout } from './SignInLayout';

/** Shown while a stored session has no cached account. The session is kept when the server is unreachable. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }) {
  const t = useTranslate();
  if (!query.error && query.fetchStatus !== 'paused')
    return (
      <SignInLayout>
        <Spinner />
      </SignInLayout>
    );
  return (
    <SignInLayout>
      <Notice tone="danger" text={t('auth.unavailable')} />
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </SignInLayout>
  );
}
