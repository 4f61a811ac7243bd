import { DAY, toMillis } from '@doorstep/core/city-time';
import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '../../components';
import { useCityTime } from '../../i18n/times';
import { serverNow } from '../../services/server-clock';

const RENEWAL_NOTICE = 30 * DAY;

const LOOKS = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  suspended: { tone: 'danger', icon: 'pause-circle-outline' },
  licence_expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  verified: { tone: 'success', icon: 'check-decagram' },
};

export function StandingBadge({ standing, large }) {
  const { t } = useTranslation();
  return <Badge {...LOOKS[standing]} large={large} label={t(`mechanics.standing.${standing}.label`)} />;
}

/** Tells a mechanic where they stand, why, and what to do next. */
export function StandingBanner({ profile, onResubmit }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const { standing, licenceExpiresAt } = profile;
  const facts = {
    reason: standing === 'suspended' ? profile.suspensionReason : profile.rejectionReason,
    expiry: licenceExpiresAt && date(licenceExpiresAt),
  };
  const canMend = onResubmit && ['rejected', 'licence_expired'].includes(standing);
  return (
    <Banner
      {...LOOKS[standing]}
      title={t(`mechanics.standing.${standing}.title`)}
      message={t(`mechanics.standing.${standing}.message`, { replace: facts })}
      action={canMend ? { title: t('mechanics.sendNew'), onPress: onResubmit } : undefined}
    />
  );
}

/** Work stops by itself on expiry, so a mechanic hears of it a month ahead. */
export function LicenceReminder({ profile: { standing, licenceExpiresAt }, onRenew }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  if (standing !== 'verified' || !licenceExpiresAt || toMillis(licenceExpiresAt) - serverNow() > RENEWAL_NOTICE)
    return null;
  return (
    <Banner
      tone="warning"
      message={t('mechanics.renewSoon', { date: date(licenceExpiresAt) })}
      action={{ title: t('mechanics.sendNew'), onPress: onRenew }}
    />
  );
}
