import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useSharing } from '../../services/duty/sharing';

/** Says so when this phone should be sharing its position and is not. With `bookingId`, only during that job. */
export function SharingAlert({ bookingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useSharing(({ mode, jobId, failed }) => failed && (!bookingId || jobId === bookingId) && mode);
  if (!mode || mode === 'off') return null;
  const action = { title: t('duty.unseen.fix'), onPress: () => goToTab(navigation, 'Availability') };
  return <Banner tone="warning" icon="map-marker-off-outline" title={t(`duty.unseen.${mode}`)} action={action} />;
}
