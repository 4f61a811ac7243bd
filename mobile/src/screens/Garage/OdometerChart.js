import { DAY, startOfCityDay, toMillis } from '@doorstep/core/city-time';
import { formatKilometres } from '@doorstep/core/odometer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Divider, Row, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useTheme } from '../../theme';

const HEIGHT = 110;
const INSET = 6;

/** Kilometres over time, from `readings` in date order. Readings of a single day show no trend, and draw nothing. */
export function OdometerChart({ readings }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { date } = useCityTime();
  const [width, setWidth] = useState(0);
  const [first, last] = [readings[0], readings.at(-1)];
  const dayOf = (reading) => startOfCityDay(toMillis(reading.recordedAt)) / DAY;
  const days = first ? Math.round(dayOf(last) - dayOf(first)) : 0;
  if (days === 0) return null;

  const driven = last.km - first.km;
  const points = readings.map(({ id, km, recordedAt }) => ({
    id,
    x: INSET + ((dayOf({ recordedAt }) - dayOf(first)) / days) * (width - 2 * INSET),
    y: HEIGHT - 2 * INSET - ((km - first.km) / (driven || 1)) * (HEIGHT - 3 * INSET),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const summary = t('garage.odometer.driven', { km: formatKilometres(driven), count: days });

  return (
    <Stack gap="xs">
      <Text variant="label">{summary}</Text>
      <View
        accessible
        role="img"
        aria-label={t('garage.odometer.chart')}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Polygon points={`${INSET},${HEIGHT} ${line} ${width - INSET},${HEIGHT}`} fill={tones.brand.tint} />
          <Polyline points={line} fill="none" stroke={colors.brand} strokeWidth={2.5} strokeLinejoin="round" />
          {points.map(({ id, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={4} fill={colors.card} stroke={colors.brand} strokeWidth={2} />
          ))}
        </Svg>
      </View>
      <Row justify="between">
        {[first, last].map(({ id, recordedAt }) => (
          <Text key={id} variant="caption" color="muted">
            {date(recordedAt)}
          </Text>
        ))}
      </Row>
      <Divider />
    </Stack>
  );
}
