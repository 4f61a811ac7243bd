import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../../theme';
import { IconTile } from '../basics/Icon';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { useOnline } from './useOnline';

export function EmptyState({ icon = 'tray', tone = 'brand', title, message, action, compact, children }) {
  return (
    <Stack align="center" gap="lg" style={compact ? styles.compact : styles.roomy}>
      <IconTile icon={icon} tone={tone} size={compact ? 56 : 96} round />
      <Stack align="center" gap="xs" style={styles.words}>
        <Text variant={compact ? 'subheading' : 'heading'} align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button variant={compact ? 'tinted' : 'primary'} {...action} /> : null}
      {children}
    </Stack>
  );
}

export function Loading({ compact }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('kit.loading')}
      size={compact ? 'small' : 'large'}
      color={colors.brand}
      style={compact ? styles.compact : styles.roomy}
    />
  );
}

/** Calls `children(data)` once a query has data, cached or fresh. Until then it shows why there is none. */
export function QueryState({ query, compact, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  // Before `isFetching` is read, since from then on each poll renders the screen twice.
  if (online && !query.error) return <Loading compact={compact} />;

  const retry = { title: t('kit.retry'), icon: 'refresh', busy: query.isFetching, onPress: () => query.refetch() };
  if (!online) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('kit.notSaved.title')}
        message={t('kit.notSaved.message')}
        action={retry}
        compact={compact}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('kit.failed')}
      message={query.error.message}
      action={retry}
      compact={compact}
    />
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: 56, paddingHorizontal: space.lg },
  compact: { padding: space.lg },
  words: { maxWidth: 340 },
});
