import { HANDOVER_TRIES } from '@doorstep/core/booking-status';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Row, Stack, Text } from '../../components';
import { radius, space, useTheme } from '../../theme';

export function HandoverCode({ booking }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { handoverCode, handoverWaived, handoverTries, status } = booking;
  if (handoverWaived) return <Banner icon="lock-open-variant-outline" message={t('tracking.code.waived')} />;
  if (handoverTries >= HANDOVER_TRIES) return <Banner tone="warning" message={t('tracking.code.locked')} />;

  const isDue = status === 'arrived';
  const digits = [...handoverCode];
  return (
    <Card tone={isDue ? 'brand' : undefined}>
      <Row wrap gap="md">
        <Stack gap="xxs" style={styles.words}>
          <Text variant="strong">{t('tracking.code.title')}</Text>
          <Text variant="caption" color="muted">
            {t(isDue ? 'tracking.code.now' : 'tracking.code.later')}
          </Text>
        </Stack>
        <Row gap="xs" accessible role="img" aria-label={`${t('tracking.code.title')} ${digits.join(' ')}`}>
          {digits.map((digit, index) => (
            <View key={index} style={[styles.box, { backgroundColor: colors.card, borderColor: tones.brand.line }]}>
              <Text variant="title" color="brand">
                {digit}
              </Text>
            </View>
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  box: { minWidth: 34, alignItems: 'center', paddingVertical: space.sm, borderWidth: 2, borderRadius: radius.sm },
});
