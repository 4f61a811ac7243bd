import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { space } from '../../theme';

/** The owner's city, under the greeting. */
export function CityLink({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable label={t('home.changeCity', { city: name })} onPress={onPress} style={styles.link}>
      <Icon name="map-marker" size={16} />
      <Text variant="label">{name}</Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-height target that takes up only a line of the header.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    minHeight: 44,
    maxWidth: '80%',
    marginTop: -space.xxl,
    marginBottom: -space.md,
  },
});
