import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useSharing } from '../../services/duty/sharing';

/** On a job's screen: says so when the customer can't see this phone, and leads to the remedy. */
export function SharingAlert({ bookingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useSharing(({ jobId, failed }) => failed && jobId === bookingId)) return null;
  const action = { title: t('duty.unseen.fix'), onPress: () => goToTab(navigation, 'Availability') };
  return <Banner tone="warning" icon="map-marker-off-outline" title={t('duty.unseen.title')} action={action} />;
}
