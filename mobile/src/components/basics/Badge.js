import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, statusLook, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, large }) {
  const { tones } = useTheme();
  return (
    // The outer row lets the pill hug its label in a column and stay centred in a row.
    <View style={styles.hug}>
      <View style={[styles.pill, large && styles.large, { backgroundColor: tones[tone].tint }]}>
        {icon ? <Icon name={icon} size={large ? 18 : 13} color={tone} /> : null}
        <Text variant={large ? 'label' : 'tiny'} color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusChip({ status, large }) {
  const { t } = useTranslation();
  return <Badge label={t(`kit.status.${status}`)} large={large} {...statusLook[status]} />;
}

/** The red count on the corner of a bell or a tab. */
export function CountDot({ count, style }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: colors.alert }, style]}>
      <Text variant="tiny" color="knob" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  large: { gap: 6, paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: radius.xl },
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
