import { isUnderWay } from '@doorstep/core/booking-status';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GradientHeader, IconButton, ListRow, QueryState, Screen, Section } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useJobs } from '../../queries/jobs';
import { useMechanicProfile } from '../../queries/mechanics';
import { SharingAlert } from '../Duty/SharingAlert';
import { StoppedBanner } from '../Mechanics/standing';
import { NoticeBell } from '../Notices/NoticeBell';
import { ClosedJobRow, JobCard } from './JobCard';
import { NextOffer } from './NextOffer';
import { OfferCard } from './OfferCard';

function Queue({ jobs, onMore }) {
  const { t } = useTranslation();
  const cards = (name, belongs) =>
    jobs.some(belongs) ? (
      <Section title={t(`jobQueue.sections.${name}`)}>
        {jobs.filter(belongs).map((job) => (
          <JobCard key={job.id} job={job} />
        ))}
      </Section>
    ) : null;
  const unpaid = jobs.filter(({ status }) => status === 'completed');

  return (
    <>
      {jobs.map((job) => (job.offer ? <OfferCard key={job.offer.id} job={job} /> : null))}
      {cards('now', isUnderWay)}
      {cards('next', ({ status }) => status === 'assigned')}
      {unpaid.length > 0 ? (
        <Section title={t('jobQueue.sections.unpaid')}>
          <Card list>
            {unpaid.map((job) => (
              <ClosedJobRow key={job.id} job={job} />
            ))}
            {onMore ? <ListRow icon="history" title={t('kit.showMore')} onPress={onMore} /> : null}
          </Card>
        </Section>
      ) : null}
    </>
  );
}

/** Offers sit at the top, where a mechanic who has scrolled down would miss them. */
function useScrollToNewOffer(jobs = []) {
  const scroller = useRef(null);
  const offerIds = jobs.flatMap(({ offer }) => offer?.id ?? []).join();
  useEffect(() => {
    if (offerIds) scroller.current?.scrollTo({ y: 0 });
  }, [offerIds]);
  return scroller;
}

export default function JobQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const jobs = useJobs();
  const scroller = useScrollToNewOffer(jobs.data?.items);
  const profile = useMechanicProfile().data;
  const openPastJobs = () => navigation.navigate('PastJobs');
  const actions = (
    <>
      <IconButton icon="history" label={t('jobQueue.past.title')} onPress={openPastJobs} />
      <NoticeBell />
    </>
  );
  return (
    <Screen
      header={
        <GradientHeader
          title={t('jobQueue.title')}
          subtitle={profile && dotted(t(profile.onDuty ? 'jobQueue.onDuty' : 'jobQueue.offDuty'), profile.cityName)}
          actions={actions}
        />
      }
      onRefresh={jobs.refetch}
      scrollRef={scroller}
    >
      {profile ? <StoppedBanner profile={profile} /> : null}
      <SharingAlert />
      <QueryState query={jobs}>
        {({ items, next }) => (
          <>
            <NextOffer profile={profile} empty={items.length === 0} />
            <Queue jobs={items} onMore={next && openPastJobs} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
