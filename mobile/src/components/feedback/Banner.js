import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { useOnline } from './useOnline';

const ICONS = { success: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };

export function Banner({
  tone = 'info',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  action,
  children,
}) {
  const { tint, line } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint, borderColor: line }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Stack gap="xs" flex>
        {title ? (
          <Text variant="strong" color={tone} style={styles.line}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" style={styles.line}>
            {message}
          </Text>
        ) : null}
        {children ? (
          <Stack gap="sm" style={styles.action}>
            {children}
          </Stack>
        ) : null}
        {action ? (
          <Row style={styles.action}>
            <Button variant="secondary" small {...action} />
          </Row>
        ) : null}
      </Stack>
    </View>
  );
}

/** Draws nothing without an error, so it can stand in a screen unconditionally. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!error) return null;
  const action = onRetry && { title: t('kit.retry'), icon: 'refresh', onPress: () => onRetry() };
  if (error.code === 'offline' && online) return <Banner message={t('kit.backOnline')} action={action} />;
  return <Banner tone="danger" message={error.message} action={action} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.md, borderWidth: 1, borderRadius: radius.md },
  line: { lineHeight: 20 },
  action: { marginTop: space.xs },
});
