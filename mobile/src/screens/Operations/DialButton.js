import { formatPhone } from '@doorstep/core/phones';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components';

/** Shows the number itself, since an admin at a desk dials it on another phone. */
export function DialButton({ name, phone }) {
  const { t } = useTranslation();
  if (!phone) return null;
  const title = formatPhone(phone);
  return (
    <Button
      small
      variant="tinted"
      title={title}
      label={t('operations.dial', { name, phone: title })}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  );
}
