import { isFinished, isOnSite, isOpen } from '@doorstep/core/booking-status';
import { MINUTE } from '@doorstep/core/city-time';
import { isBeingWorkedOn } from '@doorstep/core/job-sheet';
import { awaitsConfirmation } from '@doorstep/core/payments';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, QueryState, Screen } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useBooking } from '../../queries/bookings';
import { ItemRecord } from '../Approvals/ItemRecord';
import { RunningBill } from '../Approvals/RunningBill';
import { SharingAlert } from '../Duty/SharingAlert';
import { GiveBackButton } from '../JobQueue/GiveBackButton';
import { CarCondition } from '../JobReport/CarCondition';
import { Checklist } from '../JobReport/Checklist';
import { CashPanel } from '../Pay/CashPanel';
import { Inclusion } from './Inclusion';
import { JobSummary } from './JobSummary';
import { JobItems } from './JobItems';
import { NextStep } from './NextStep';

export default function JobRunScreen({ navigation, route }) {
  const { t } = useTranslation();
  // What the owner or the office does during a job comes as a notice, which refreshes it.
  const query = useBooking(route.params.bookingId, { underWayPollMs: MINUTE });
  const toQueue = { title: t('jobRun.toQueue'), onPress: () => goToTab(navigation, 'JobQueue') };

  // What a new step needs, such as the cash to collect, is at the top.
  const scroll = useRef(null);
  const status = query.data?.status;
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [status]);

  // The cached copy of a job that was taken back must not go on showing the owner's address.
  if (query.error?.status === 404) {
    return (
      <Screen title={t('jobRun.title')}>
        <EmptyState icon="briefcase-remove-outline" {...t('jobRun.gone', { returnObjects: true })} action={toQueue} />
      </Screen>
    );
  }

  const booking = query.data;
  const report = () => navigation.navigate('ReportProblem', { bookingId: booking.id });
  return (
    <Screen
      title={booking?.service.name ?? t('jobRun.title')}
      subtitle={booking?.reference}
      scrollRef={scroll}
      onRefresh={query.refetch}
      footer={booking && <NextStep booking={booking} toQueue={toQueue} />}
    >
      <QueryState query={query}>{() => <Job booking={booking} onReport={report} />}</QueryState>
    </Screen>
  );
}

/** What a mechanic is told of a job that ended without its work. */
function closingOf({ status, returnPending, atReturn, due, payments }) {
  if (returnPending) return atReturn ? 'carReturned' : 'returnCar';
  if (status !== 'cancelled') return null;
  return due > 0 && !payments.some(awaitsConfirmation) ? 'cancelledWithFee' : 'cancelled';
}

function Job({ booking, onReport }) {
  const { t } = useTranslation();
  const closing = closingOf(booking);
  const tickable = (line, position) => (
    <Inclusion key={position} bookingId={booking.id} position={position} {...line} />
  );
  return (
    <>
      {closing ? <Banner tone="warning" {...t(`jobRun.${closing}`, { returnObjects: true })} /> : null}
      <SharingAlert bookingId={booking.id} />
      {closing === 'returnCar' ? null : <CashPanel booking={booking} />}
      <JobSummary booking={booking} />
      {isOnSite(booking) ? <JobItems booking={booking} /> : null}
      {isOpen(booking) && !isOnSite(booking) ? (
        <ItemRecord booking={booking} title={t('jobRun.items.toBring')} note={t('jobRun.items.toBringNote')} />
      ) : null}
      {isOpen(booking) || isFinished(booking) ? (
        <Checklist booking={booking} renderLine={isBeingWorkedOn(booking) ? tickable : undefined} />
      ) : null}
      <RunningBill booking={booking} />
      <CarCondition booking={booking} />
      <GiveBackButton booking={booking} />
      <Button variant="ghost" icon="message-alert-outline" title={t('jobRun.report')} onPress={onReport} />
    </>
  );
}
