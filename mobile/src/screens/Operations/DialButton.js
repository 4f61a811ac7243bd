import { formatPhone } from '@doorstep/core/phones';
import { useTranslation } from 'react-i18next';
import { Button, useOpenLink } from '../../components';

/** Shows the number itself, since an admin at a desk dials it on another phone. */
export function DialButton({ name, phone }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (!phone) return null;
  const title = formatPhone(phone);
  return (
    <Button
      small
      variant="tinted"
      title={title}
      label={t('operations.dial', { name, phone: title })}
      onPress={() => openLink(`tel:${phone}`)}
    />
  );
}
