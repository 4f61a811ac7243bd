import { SECOND, toMillis } from '@doorstep/core/city-time';
import { OFFER_LIFETIME } from '@doorstep/core/dispatch/offer-policy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components';
import { useServerNow } from '../../services/server-clock';
import { radius, useTheme } from '../../theme';

const HURRY_AT = 30 * SECOND;

/** What is left of an offer's time, by the server's clock. */
export function useTimeLeft(offer) {
  return Math.min(OFFER_LIFETIME, Math.max(0, toMillis(offer.expiresAt) - useServerNow(SECOND)));
}

/** A draining bar with the minutes and seconds beside it. */
export function Countdown({ offer, large }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const left = useTimeLeft(offer);
  const seconds = Math.ceil(left / SECOND);
  const tone = left > HURRY_AT ? 'brand' : 'danger';
  return (
    <Row gap="md" accessible role="timer" aria-label={t('jobQueue.secondsLeft', { count: seconds })}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flex: 1, width: `${(100 * left) / OFFER_LIFETIME}%`, backgroundColor: tones[tone].ink }} />
      </View>
      <Text variant={large ? 'title' : 'label'} color={tone} style={styles.figures}>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radius.round, overflow: 'hidden' },
  figures: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
