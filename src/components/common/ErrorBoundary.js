import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

function RenderFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('app.crashTitle')}
      message={t('app.crashMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Replaces a tree that failed to render with a retry screen, and calls `onError`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <RenderFailure onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
