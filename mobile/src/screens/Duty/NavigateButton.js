import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../components';
import { openDirections } from '../../services/directions';

/** Hands the pin `to` over to the mechanic's own navigation app. */
export function NavigateButton({ to, ...button }) {
  const { t } = useTranslation();
  const toast = useToast();
  return (
    <Button
      variant="tinted"
      icon="navigation-variant-outline"
      title={t('duty.navigate')}
      onPress={() => openDirections(to).catch(() => toast(t('duty.noMapsApp'), { tone: 'danger' }))}
      {...button}
    />
  );
}
