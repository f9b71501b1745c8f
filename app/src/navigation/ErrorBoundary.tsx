import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslate } from '../i18n';
import { EmptyState, Screen } from '../ui';

function RenderFailure({ onRetry }: { onRetry: () => void }) {
  const t = useTranslate();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={CircleAlert}
        title={t('errors.loadFailed')}
        message={t('errors.unexpected')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Confines a rendering error to one screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? (
      <RenderFailure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
