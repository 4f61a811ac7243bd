import { isBeforeHandover, isOpen, isUnderWay } from '@doorstep/core/booking-status';
import { awaitsOwner } from '@doorstep/core/items';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, QueryState, Screen, Stack, useIsTablet } from '../../components';
import { useReadWhileInView } from '../../queries/notices';
import { useMechanicPosition, useTrackedBooking } from '../../queries/tracking';
import { EstimatedItems } from '../Approvals/EstimatedItems';
import { OwnerApprovals } from '../Approvals/OwnerApprovals';
import { RunningBill } from '../Approvals/RunningBill';
import { LongWaitCard } from '../JobQueue/LongWaitCard';
import { CarReturn } from '../JobReport/CarReturn';
import { JobProgress } from '../JobReport/JobProgress';
import { RatingCard } from '../Pay/RatingCard';
import { BookingChanges, BookingDetails, BookingLinks, PayButton, wantsPayButton } from './BookingPanels';
import { HandoverCode } from './HandoverCode';
import { MechanicCard } from './MechanicCard';
import { StatusHero } from './StatusHero';
import { StepTimeline } from './StepTimeline';
import { TrackingMap } from './TrackingMap';

/** The owner's page for a booking, in any state. */
export default function LiveTrackingScreen({ route }) {
  const { t } = useTranslation();
  const query = useTrackedBooking(route.params.bookingId);
  const booking = query.data;
  const scroller = useScrollToRequests(booking);
  return (
    <Screen
      scrollRef={scroller}
      wide={useIsTablet()}
      title={booking?.service.name ?? t('tracking.title')}
      subtitle={booking && `${booking.car.model} · ${booking.reference}`}
      onRefresh={query.refetch}
      footer={booking && wantsPayButton(booking) ? <PayButton booking={booking} /> : null}
    >
      <QueryState query={query}>{() => <Panels key={booking.id} booking={booking} />}</QueryState>
    </Screen>
  );
}

/** What the mechanic is waiting for: the handover code, or a decision on each version of an item. */
const requestsOf = ({ status, items }) => [
  ...(status === 'arrived' ? [status] : []),
  ...items.filter(awaitsOwner).map(({ id, version }) => `${id} ${version}`),
];

/** Requests are answered at the top of the page, so a new one takes the owner there. */
function useScrollToRequests(booking) {
  const scroller = useRef(null);
  const seen = useRef([]);
  useEffect(() => {
    const requests = booking ? requestsOf(booking) : [];
    if (requests.some((request) => !seen.current.includes(request))) scroller.current?.scrollTo({ y: 0 });
    seen.current = requests;
  }, [booking]);
  return scroller;
}

function useHapticsOnChange(status) {
  const felt = useRef(status);
  useEffect(() => {
    if (felt.current === status) return;
    felt.current = status;
    const { Success, Warning } = Haptics.NotificationFeedbackType;
    Haptics.notificationAsync(['cancelled', 'requested'].includes(status) ? Warning : Success);
  }, [status]);
}

function Panels({ booking }) {
  const tablet = useIsTablet();
  const position = useMechanicPosition(booking);
  useHapticsOnChange(booking.status);
  useReadWhileInView(booking.id);

  // Whatever the owner has to do comes straight after the headline.
  const code = isBeforeHandover(booking) ? <HandoverCode booking={booking} /> : null;
  const mechanic = booking.mechanic ? <MechanicCard booking={booking} /> : null;
  const changes = <BookingChanges booking={booking} />;
  const links = <BookingLinks booking={booking} />;
  const isAtDoor = booking.status === 'arrived';
  const live = (
    <>
      <StatusHero booking={booking} position={position} isAsking={booking.items.some(awaitsOwner)} />
      <LongWaitCard booking={booking} />
      {isAtDoor ? mechanic : null}
      {isAtDoor ? code : null}
      {booking.returnPending ? <CarReturn booking={booking} /> : null}
      <OwnerApprovals booking={booking} />
      {isUnderWay(booking) ? <TrackingMap booking={booking} position={position} /> : null}
      {isAtDoor ? null : mechanic}
      {isAtDoor ? null : code}
      {booking.status === 'paid' ? <RatingCard booking={booking} /> : null}
      {isOpen(booking) ? null : links}
      {isUnderWay(booking) ? null : changes}
      <JobProgress booking={booking} />
    </>
  );
  const record = (
    <>
      <StepTimeline booking={booking} />
      <RunningBill booking={booking} />
      <EstimatedItems booking={booking} />
      <BookingDetails booking={booking} />
      {isOpen(booking) ? links : null}
      {isUnderWay(booking) ? changes : null}
    </>
  );

  return (
    <Columns>
      <Stack gap="lg" flex={tablet && 1.2}>
        {live}
      </Stack>
      <Stack gap="lg" flex={tablet}>
        {record}
      </Stack>
    </Columns>
  );
}
