import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Card,
  ErrorBanner,
  HeroCard,
  IconTile,
  ListRow,
  PersonAvatar,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Switch,
  Text,
  useConfirm,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useIsSimulated } from '../../queries/demo';
import { useAskForAccess, useLocationAccess } from '../../queries/duty';
import { useChangeDuty, useMechanicProfile } from '../../queries/mechanics';
import { modeOf, useSharing } from '../../services/duty/sharing';
import { useServerNow } from '../../services/server-clock';
import { OfferReminder } from '../JobQueue/OfferReminder';
import { LicenceReminder, StandingBanner } from '../Mechanics/standing';
import { AccessBanners } from './AccessBanners';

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

/** Our own explanation comes before the system's prompts, as both app stores require. Resolves to whether it may share. */
function useExplainedAccess() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const access = useLocationAccess();
  const ask = useAskForAccess();

  async function obtain() {
    if (access?.location === 'always') return true;
    const agreed = await confirm({
      icon: 'map-marker-radius-outline',
      title: t('duty.explain.title'),
      message: `${t('duty.explain.message')}\n\n${t('duty.explain.next')}`,
      confirmLabel: t('duty.explain.continue'),
      cancelLabel: t('duty.explain.notNow'),
    });
    const given = agreed && (await ask.mutateAsync().catch(() => null));
    return ['always', 'in_use'].includes(given?.location);
  }
  return { access, obtain, error: ask.error };
}

function Availability({ profile, navigation }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const changeDuty = useChangeDuty();
  const { access, obtain, error } = useExplainedAccess();
  const isSimulated = useIsSimulated();
  const mode = modeOf(profile);
  const openDocuments = () => navigation.navigate('MechanicApplication');

  async function switchDuty(onDuty) {
    if (!onDuty || (await obtain())) changeDuty.mutate({ onDuty });
  }

  const status = (
    <>
      <Switch
        label={t('duty.switch')}
        value={changeDuty.isPending ? changeDuty.variables.onDuty : profile.onDuty}
        disabled={changeDuty.isPending || profile.standing !== 'verified'}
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
    <Stack gap="xs" flex>
      <Text variant="title" role="heading" aria-level={2}>
        {t(`duty.state.${mode}.title`)}
      </Text>
      <Text color="muted">{t(`duty.state.${mode}.note`)}</Text>
    </Stack>
  );

  return (
    <>
      {profile.standing === 'verified' ? null : <StandingBanner profile={profile} onResubmit={openDocuments} />}
      {mode === 'off' ? (
        <Card pad="xl" gap="sm">
          <Row gap="md" align="start">
            {words}
            <IconTile icon="sleep" tone="neutral" size={48} round />
          </Row>
          {status}
        </Card>
      ) : (
        <HeroCard icon={MODE_ICONS[mode]}>
          <Row>{words}</Row>
          {isSimulated ? null : <LastSent />}
          {status}
        </HeroCard>
      )}
      <ErrorBanner error={changeDuty.error ?? error} />
      <LicenceReminder profile={profile} onRenew={openDocuments} />
      {isSimulated ? <Banner icon="robot-outline" message={t('demo.playsYou')} /> : null}
      {access && !isSimulated ? <AccessBanners access={access} isSharing={mode !== 'off'} onAsk={obtain} /> : null}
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
          onPress={openDocuments}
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
