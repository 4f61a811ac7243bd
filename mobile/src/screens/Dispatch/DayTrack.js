// A day from 07:00 to 21:00 drawn across the width: its hour marks, a mechanic's stops, and the key to their colours.
import { HOUR, startOfCityDay, toMillis } from '@doorstep/core/city-time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { radius, space, useTheme } from '../../theme';

const FIRST_HOUR = 7;
const HOURS = 14;
const MARKED_HOURS = [8, 11, 14, 17, 20];
const STOP_TONES = { completed: 'neutral', underWay: 'info', assigned: 'accent', requested: 'warning', late: 'danger' };

export const kindOfStop = ({ status, late }) => (late ? 'late' : status in STOP_TONES ? status : 'underWay');
export const toneOfStop = (stop) => STOP_TONES[kindOfStop(stop)];

/** Gives a function from a time to its place across today, from 0 to 100. */
function scaleFor(now) {
  const start = startOfCityDay(now) + FIRST_HOUR * HOUR;
  return (at) => Math.min(100, Math.max(0, (100 * (toMillis(at) - start)) / (HOURS * HOUR)));
}

const markedTimes = (now) => MARKED_HOURS.map((hour) => startOfCityDay(now) + hour * HOUR);

export function HourMarks({ now }) {
  const { hour } = useCityTime();
  const across = scaleFor(now);
  return (
    <View aria-hidden style={styles.marks}>
      {markedTimes(now).map((at) => (
        <View key={at} style={[styles.mark, { left: `${across(at)}%` }]}>
          <Text variant="tiny" color="muted" allowFontScaling={false}>
            {hour(at)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DayTrack({ stops, now }) {
  const { colors, tones } = useTheme();
  const across = scaleFor(now);
  const span = (from, to) => ({ left: `${across(from)}%`, width: `${across(to) - across(from)}%` });
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.sunken }]}>
      {markedTimes(now).map((at) => (
        <View key={at} style={[styles.rule, { left: `${across(at)}%`, backgroundColor: colors.border }]} />
      ))}
      {stops.map((stop) => {
        const ink = { backgroundColor: tones[toneOfStop(stop)].ink, opacity: stop.status === 'completed' ? 0.45 : 1 };
        return [
          <View key="drive" style={[styles.drive, span(stop.leaveAt, stop.arriveAt), ink]} />,
          <View key="work" style={[styles.work, span(stop.arriveAt, stop.endAt), ink]} />,
        ];
      })}
      <View style={[styles.rule, { left: `${across(now)}%`, width: 2, backgroundColor: colors.text }]} />
    </View>
  );
}

export function TrackKey() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row wrap gap="md" style={{ rowGap: space.xs }}>
      {Object.entries(STOP_TONES).map(([kind, tone]) => (
        <Row key={kind} gap="xs">
          <View
            style={[styles.swatch, { backgroundColor: tones[tone].ink, opacity: kind === 'completed' ? 0.45 : 1 }]}
          />
          <Text variant="tiny" color="muted">
            {t(`dispatch.stop.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { height: 16 },
  mark: { position: 'absolute', width: 72, marginLeft: -36, alignItems: 'center' },
  track: { height: 16, borderRadius: space.xs, overflow: 'hidden' },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  drive: { position: 'absolute', top: 7, height: 2 },
  work: { position: 'absolute', top: 2, bottom: 2, minWidth: 3, borderRadius: 3 },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
