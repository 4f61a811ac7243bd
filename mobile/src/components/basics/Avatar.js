import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = ['brand', 'info', 'accent', 'warning', 'success'];

/** The photo covers the initial once it has loaded, so a slow or missing one never leaves a hole. */
export function Avatar({ name, source, size = 54, verified }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [initial = ''] = name?.trim() ?? '';
  const tone = TONES[(initial.codePointAt(0) ?? 0) % TONES.length];
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={[styles.disc, { backgroundColor: tones[tone].tint, borderColor: tones[tone].line }]}>
        <Text
          variant="title"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
        {source ? <Image source={source} alt="" contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
      </View>
      {verified ? (
        <View
          accessible
          role="img"
          aria-label={t('kit.verified')}
          style={[styles.seal, { backgroundColor: colors.card }]}
        >
          <Icon name="check-decagram" size={Math.max(16, size / 3)} color="success" />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    overflow: 'hidden',
  },
  seal: { position: 'absolute', right: -3, bottom: -3, padding: 1, borderRadius: radius.round },
});
