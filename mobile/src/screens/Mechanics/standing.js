import { DAY, toMillis } from '@doorstep/core/city-time';
import { useNavigation } from '@react-navigation/native';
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
export function StandingBanner({ profile, action }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const { standing, licenceExpiresAt } = profile;
  const facts = {
    reason: standing === 'suspended' ? profile.suspensionReason : profile.rejectionReason,
    expiry: licenceExpiresAt && date(licenceExpiresAt),
  };
  return (
    <Banner
      {...LOOKS[standing]}
      title={t(`mechanics.standing.${standing}.title`)}
      message={t(`mechanics.standing.${standing}.message`, { replace: facts })}
      action={action}
    />
  );
}

export const needsNewPapers = ({ standing }) => ['rejected', 'licence_expired'].includes(standing);

function useSendNewPapers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { title: t('mechanics.sendNew'), onPress: () => navigation.navigate('MechanicApplication', { form: 'open' }) };
}

/** For a working screen: why this mechanic gets no jobs, and the way out. It draws nothing for one who may work. */
export function StoppedBanner({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendNew = useSendNewPapers();
  if (profile.standing === 'verified') return null;
  const getHelp = { title: t('mechanics.getHelp'), onPress: () => navigation.navigate('Help') };
  const action = needsNewPapers(profile) ? sendNew : profile.standing === 'suspended' && getHelp;
  return <StandingBanner profile={profile} action={action} />;
}

/** Work stops by itself on expiry, so a mechanic hears of it a month ahead. */
export function LicenceReminder({ profile: { standing, licenceExpiresAt } }) {
  const { t } = useTranslation();
  const sendNew = useSendNewPapers();
  const { date } = useCityTime();
  if (standing !== 'verified' || !licenceExpiresAt || toMillis(licenceExpiresAt) - serverNow() > RENEWAL_NOTICE)
    return null;
  return (
    <Banner tone="warning" message={t('mechanics.renewSoon', { date: date(licenceExpiresAt) })} action={sendNew} />
  );
}
