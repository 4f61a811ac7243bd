import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, ErrorBanner } from '../../components';
import { useDutySwitch } from '../Duty/useDutySwitch';

/** How the next offer will come, with a way to go on duty. It fills an `empty` queue, and is a line above any other. */
export function NextOffer({ profile, empty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { switchDuty, switchingTo, error } = useDutySwitch();
  const state = profile && (profile.standing !== 'verified' ? 'stopped' : profile.onDuty ? 'onDuty' : 'offDuty');
  const message = state && t(`jobQueue.empty.${state}`);

  const goOnDuty = {
    title: t('jobQueue.empty.goOnDuty'),
    busy: switchingTo !== null,
    // Availability says what keeps this phone from sharing its position.
    onPress: async () => (await switchDuty(true)) || navigation.navigate('Availability'),
  };
  const seePast = {
    title: t('jobQueue.empty.seePast'),
    variant: 'tinted',
    onPress: () => navigation.navigate('PastJobs'),
  };

  return (
    <>
      {state === 'offDuty' ? <ErrorBanner error={error} /> : null}
      {empty ? (
        <EmptyState
          icon="wrench-outline"
          title={t('jobQueue.empty.title')}
          message={message}
          action={state === 'offDuty' ? goOnDuty : seePast}
        />
      ) : null}
      {!empty && state === 'offDuty' ? (
        <Banner tone="neutral" icon="sleep" message={message} action={goOnDuty} />
      ) : null}
    </>
  );
}
