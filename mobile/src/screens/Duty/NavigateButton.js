import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, IconButton, useOpenLink } from '../../components';

/** iOS has no handler for the standard `geo:` link. */
const directionsTo = (pin) => (Platform.OS === 'ios' ? `maps://?daddr=${pin}&dirflg=d` : `geo:${pin}?q=${pin}`);

/** Hands the pin `to` over to the mechanic's own navigation app. */
export function NavigateButton({ to, compact }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const button = {
    variant: 'tinted',
    icon: 'navigation-variant-outline',
    onPress: () => openLink(directionsTo(`${to.lat},${to.lng}`)),
  };
  return compact ? (
    <IconButton label={t('duty.navigate')} {...button} />
  ) : (
    <Button title={t('duty.navigate')} {...button} />
  );
}
