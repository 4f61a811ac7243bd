import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Ground, radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** The brand's diagonal. Kit components inside it turn white by themselves. */
export function Gradient({ children, ...rest }) {
  return (
    <LinearGradient colors={useTheme().gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...rest}>
      <Ground value="gradient">{children}</Ground>
    </LinearGradient>
  );
}

export function HeroCard({ label, value, note, icon, children }) {
  return (
    <Gradient style={styles.hero}>
      {icon ? <Icon name={icon} size={132} style={styles.watermark} /> : null}
      {label ? (
        <Text variant="overline" color="muted">
          {label}
        </Text>
      ) : null}
      {value ? <Text variant="display">{value}</Text> : null}
      {note ? <Text color="muted">{note}</Text> : null}
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.xl, borderRadius: radius.xxl, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -16, bottom: -24, opacity: 0.12 },
});
