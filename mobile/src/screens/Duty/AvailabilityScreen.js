import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Card,
  ErrorBanner,
  HeroCard,
  ListRow,
  PersonAvatar,
  QueryState,
  Screen,
  Section,
  Stack,
  Switch,
  Text,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useIsSimulated } from '../../queries/demo';
import { useMechanicProfile } from '../../queries/mechanics';
import { modeOf, useSharing } from '../../services/duty/sharing';
import { useServerNow } from '../../services/server-clock';
import { OfferReminder } from '../JobQueue/OfferReminder';
import { LicenceReminder, StoppedBanner } from '../Mechanics/standing';
import { AccessBanners } from './AccessBanners';
import { useDutySwitch } from './useDutySwitch';

const MODE_ICONS = { off: 'eye-off-outline', duty: 'map-marker-radius-outline', job: 'crosshairs-gps' };

export default function AvailabilityScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMechanicProfile();
  return (
    <Screen title={t('duty.title')} onRefresh={query.refetch}>
      <OfferReminder />
      <QueryState query={query}>{(profile) => <Availability profile={profile} navigation={navigation} />}</QueryState>
    </Screen>
  );
}

function Availability({ profile, navigation }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const { access, obtainAccess, switchDuty, switchingTo, error } = useDutySwitch();
  const isSimulated = useIsSimulated();
  const mode = modeOf(profile);

  const status = (
    <>
      <Switch
        label={t('duty.switch')}
        value={switchingTo ?? profile.onDuty}
        disabled={switchingTo !== null || profile.standing !== 'verified'}
        onChange={switchDuty}
      />
      {mode === 'job' ? (
        <Button
          title={t('duty.openJob')}
          onPress={() => navigation.navigate('JobRun', { bookingId: profile.activeJobId })}
        />
      ) : null}
    </>
  );
  const words = (
    <Stack gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {t(`duty.state.${mode}.title`)}
      </Text>
      <Text color="muted">{t(`duty.state.${mode}.note`)}</Text>
    </Stack>
  );

  return (
    <>
      <StoppedBanner profile={profile} />
      {mode === 'off' ? (
        <Card pad="xl" gap="sm">
          {words}
          {status}
        </Card>
      ) : (
        <HeroCard icon={MODE_ICONS[mode]}>
          {words}
          {isSimulated ? null : <LastSent />}
          {status}
        </HeroCard>
      )}
      <ErrorBanner error={error} />
      <LicenceReminder profile={profile} />
      {isSimulated ? <Banner icon="robot-outline" message={t('demo.playsYou')} /> : null}
      {access && !isSimulated ? (
        <AccessBanners access={access} isSharing={mode !== 'off'} onAsk={obtainAccess} />
      ) : null}
      <Section title={t('duty.whoSees.title')}>
        <Card list>
          {Object.entries(MODE_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              tone={name === mode ? 'brand' : 'neutral'}
              title={t(`duty.whoSees.${name}.title`)}
              note={t(`duty.whoSees.${name}.note`)}
            />
          ))}
        </Card>
      </Section>
      <Card list>
        <ListRow
          leading={<PersonAvatar {...profile} verified={profile.standing === 'verified'} size={40} />}
          title={t('mechanics.myDocuments')}
          note={
            profile.licenceExpiresAt
              ? t('mechanics.licenceUntil', { date: date(profile.licenceExpiresAt) })
              : profile.cityName
          }
          onPress={() => navigation.navigate('MechanicApplication')}
        />
      </Card>
    </>
  );
}

function LastSent() {
  const { t } = useTranslation();
  const { ago } = useCityTime();
  const sentAt = useSharing((sharing) => sharing.sent?.serverAt);
  const now = useServerNow();
  const label = sentAt ? t('duty.lastSent', { ago: ago(sentAt, now) }) : t('duty.waitingForFix');
  return <Badge icon="access-point" label={label} />;
}
