import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, useOpenLink } from '../../components';

/** iOS has no handler for the standard `geo:` link. */
const directionsTo = (pin) => (Platform.OS === 'ios' ? `maps://?daddr=${pin}&dirflg=d` : `geo:${pin}?q=${pin}`);

/** Hands the pin `to` over to the mechanic's own navigation app. */
export function NavigateButton({ to }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Button
      variant="tinted"
      icon="navigation-variant-outline"
      title={t('duty.navigate')}
      onPress={() => openLink(directionsTo(`${to.lat},${to.lng}`))}
    />
  );
}
