import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components';
import { useSharing, worksInBackground } from '../../services/duty/sharing';

/** What stands between this phone and sharing its position, and how to clear it. */
export function AccessBanners({ access, isSharing, onAsk }) {
  const { t } = useTranslation();
  const failed = useSharing((sharing) => sharing.failed);
  const { location, isApproximate, alertsBlocked } = access;
  const settings = worksInBackground && { title: t('duty.openSettings'), onPress: () => Linking.openSettings() };
  const banner = (name, action) => (
    <Banner
      tone="warning"
      title={t(`duty.access.${name}.title`)}
      message={t(`duty.access.${name}.message`)}
      action={action}
    />
  );

  if (location === 'denied') return banner('denied', settings);
  if (location === 'switched_off') return banner('switched_off');
  if (!isSharing) return null;
  if (location === 'unasked') return banner('unasked', { title: t('duty.allow'), onPress: onAsk });
  return (
    <>
      {failed ? banner('failed', settings) : null}
      {location === 'in_use' ? banner('in_use', settings) : null}
      {isApproximate ? banner('approximate', settings) : null}
      {alertsBlocked ? banner('alerts', settings) : null}
      {worksInBackground ? null : <Banner message={t('duty.access.browser')} />}
    </>
  );
}
