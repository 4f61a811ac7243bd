import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';

/** Shows a way out in place of a blank screen. Each screen has one, so a crash leaves Back and the tabs working. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

function Crashed({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen center>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.note')}
        action={{ title: t('common.crash.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
