import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useSetup } from '../../queries/setup';

export function GatewayBanner({ sms: { problem, since, waiting } }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  if (!problem) return null;
  const message = [
    t(`setup.gateway.${problem}`),
    since && t('setup.gateway.since', { time: dayTime(since) }),
    waiting > 0 && t('setup.gateway.waiting', { count: waiting }),
  ];
  return <Banner tone="danger" title={t('setup.gateway.title')} message={message.filter(Boolean).join(' ')} />;
}

/** For an admin's first screen: a failing SMS gateway and an unfinished set-up. Otherwise it draws nothing. */
export function SetupAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setup = useSetup().data;
  if (!setup) return null;
  const next = setup.steps.find((step) => !step.done);

  return (
    <>
      <GatewayBanner sms={setup.sms} />
      {next ? (
        <Banner
          tone="brand"
          icon="rocket-launch-outline"
          title={t('setup.unfinished')}
          message={t('setup.next', { step: t(`setup.steps.${next.name}.title`) })}
          action={{ title: t('setup.open'), onPress: () => navigation.navigate('Setup') }}
        />
      ) : null}
    </>
  );
}
