import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, useOnline } from '../components';
import { restartApp } from '../services/host';

/** Shows a way out in place of a blank screen. Each screen has one, so a crash leaves Back and the tabs working. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    if (error.name === 'AsyncRequireError') return <NotDownloaded />;
    return <Crashed onRetry={() => this.setState({ error: null })} />;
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

/** On the web, a screen's code didn't arrive: the network is down, or a new release replaced it. Only a reload helps. */
function NotDownloaded() {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen center>
      <EmptyState
        icon={online ? 'refresh' : 'wifi-off'}
        tone="neutral"
        title={t(online ? 'common.crash.title' : 'kit.notSaved.title')}
        action={{ title: t('common.crash.reload'), disabled: !online, onPress: () => restartApp() }}
      />
    </Screen>
  );
}
