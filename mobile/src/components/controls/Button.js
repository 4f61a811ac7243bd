import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useColor, useTheme } from '../../theme';
import { CountDot } from '../basics/Badge';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

const looks = ({ colors, tones }) => ({
  primary: { ink: 'onBrand', backgroundColor: colors.brand },
  secondary: { ink: 'text', backgroundColor: colors.card, borderColor: colors.outline },
  tinted: { ink: 'brand', backgroundColor: tones.brand.tint },
  ghost: { ink: 'brand' },
  danger: { ink: 'danger', backgroundColor: colors.card, borderColor: tones.danger.ink },
  destructive: { ink: 'knob', backgroundColor: colors.alert },
});

export function Button({
  title,
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  large,
  small,
  flex,
  style,
  ...rest
}) {
  const { ink, ...surface } = looks(useTheme())[variant];
  const spinner = useColor(ink);
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        large && styles.large,
        small && styles.small,
        surface,
        flex && { flex: Number(flex) },
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={spinner} /> : null}
      {icon && !busy ? <Icon name={icon} size={small ? 18 : 20} color={ink} /> : null}
      <Text variant={small ? 'label' : large ? 'subheading' : 'strong'} color={ink} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const iconLooks = ({ colors, tones }) => ({
  outlined: { ink: 'text', backgroundColor: colors.card, borderColor: colors.border },
  plain: { ink: 'muted' },
  tinted: { ink: 'brand', backgroundColor: tones.brand.tint },
  primary: { ink: 'onBrand', backgroundColor: colors.brand },
});

export function IconButton({ icon, label, variant = 'outlined', color, count, busy, disabled, style, ...rest }) {
  const { ink, ...surface } = iconLooks(useTheme())[variant];
  const spinner = useColor(ink);
  return (
    <Touchable label={label} disabled={disabled || busy} style={[styles.round, surface, style]} {...rest}>
      {busy ? <ActivityIndicator aria-hidden color={spinner} /> : <Icon name={icon} color={color ?? ink} />}
      <CountDot count={count} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: 'transparent' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 48,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  large: { minHeight: 56 },
  small: { minHeight: size.target, minWidth: size.target, paddingHorizontal: space.md, gap: 6 },
  round: { ...centred, width: size.target, height: size.target, borderRadius: radius.round },
});
