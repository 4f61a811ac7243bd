import { useTranslation } from 'react-i18next';
import { Button, Card, Fact, QueryState, Screen, Timeline } from '../../components';
import { useCityTime } from '../../i18n/times';
import { goToTab } from '../../navigation/tabs';
import { useMe } from '../../queries/me';
import { useMechanicProfile } from '../../queries/mechanics';
import { ApplicationForm } from './ApplicationForm';
import { PaperGallery } from './papers';
import { needsNewPapers, StandingBanner } from './standing';
import { useSkillNames } from './WorkFields';

/** The form for someone who has never applied, and otherwise where their application stands. */
export default function ApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMechanicProfile();
  const profile = query.data;
  const isMechanic = useMe().role === 'mechanic';
  if (profile === null || (profile && route.params?.form)) {
    return <ApplicationForm profile={profile} onSent={() => navigation.setParams({ form: undefined })} />;
  }

  const canStart = isMechanic && profile?.standing === 'verified' && !profile.onDuty;
  const footer = profile && (
    <>
      {canStart ? <Button title={t('mechanics.startWork')} onPress={() => goToTab(navigation, 'JobQueue')} /> : null}
      <Button
        variant={needsNewPapers(profile) ? 'primary' : 'secondary'}
        title={t('mechanics.sendNew')}
        onPress={() => navigation.setParams({ form: 'open' })}
      />
    </>
  );
  return (
    <Screen title={t('mechanics.myApplication')} onRefresh={query.refetch} footer={footer}>
      <QueryState query={query}>{() => <ApplicationState profile={profile} />}</QueryState>
    </Screen>
  );
}

function ApplicationState({ profile }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  const skills = useSkillNames(profile.skills);
  const { verified, appliedAt, verifiedAt } = profile;
  const outcomes = {
    pending: { state: 'later' },
    verified: { time: verifiedAt && dayTime(verifiedAt) },
    rejected: { title: t('mechanics.standing.rejected.label'), state: 'current', tone: 'danger', icon: 'close' },
  };
  const steps = [
    { title: t('mechanics.progress.sent'), time: appliedAt && dayTime(appliedAt) },
    { title: t('mechanics.progress.review'), state: verified === 'pending' ? 'current' : 'done' },
    { title: t('mechanics.standing.verified.label'), ...outcomes[verified] },
  ];
  return (
    <>
      <StandingBanner profile={profile} />
      <Card>
        <Timeline label={t('mechanics.myApplication')} steps={steps} />
      </Card>
      <Card gap="lg">
        <Fact icon="map-marker-outline" label={t('mechanics.city')} value={profile.cityName} />
        <Fact icon="wrench-outline" label={t('mechanics.skills')} value={skills} />
      </Card>
      <PaperGallery profile={profile} height={170} />
    </>
  );
}
