import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable, useIsTablet } from '../../components';
import { radius, size, space, useTheme } from '../../theme';

const WIDEST_ON_A_PHONE = 164;

/** Shares a line with the board's title, so a long name is shortened. The sheet that it opens has it whole. */
export function CityButton({ name, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const look = { backgroundColor: tones.brand.tint, maxWidth: useIsTablet() ? undefined : WIDEST_ON_A_PHONE };
  return (
    <Touchable label={t('dispatch.city.open', { name })} onPress={onPress} style={[styles.button, look]}>
      <Text variant="label" color="brand" numberOfLines={1}>
        {name}
      </Text>
      <Icon name="chevron-down" size={18} color="brand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
