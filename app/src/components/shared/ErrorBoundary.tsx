import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { StatusView } from './StatusView';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  { onError: (error: unknown) => void; children: ReactNode },
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashView onRetry={() => this.setState({ hasError: false })} /> : this.props.children;
  }
}

function CrashView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="alert-circle-outline"
      tone="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}
