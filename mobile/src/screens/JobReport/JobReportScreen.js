import { isBilled } from '@doorstep/core/balance';
import { isFinished, lastStepAt } from '@doorstep/core/booking-status';
import { formatMoney } from '@doorstep/core/money';
import { quotedTotal } from '@doorstep/core/quote';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Fact, HeroCard, QueryState, Screen } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBooking } from '../../queries/bookings';
import { ItemRecord } from '../Approvals/ItemRecord';
import { CarCondition } from './CarCondition';
import { Checklist } from './Checklist';
import { WorkNotes } from './WorkNotes';

export default function JobReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const open = (screen) => () => navigation.navigate(screen, { bookingId }, { pop: true });
  const isReady = query.data && isFinished(query.data);
  return (
    <Screen
      title={t('jobReport.title')}
      subtitle={query.data && `${query.data.car.model} · ${query.data.reference}`}
      onRefresh={query.refetch}
      footer={
        isReady && (
          <Button
            variant="tinted"
            icon="receipt-text-outline"
            title={t('jobReport.invoice')}
            onPress={open('Invoice')}
          />
        )
      }
    >
      <QueryState query={query}>
        {(booking) =>
          isReady ? (
            <Report booking={booking} />
          ) : (
            <EmptyState
              icon="clipboard-text-clock-outline"
              title={t('jobReport.notReady.title')}
              message={t('jobReport.notReady.message')}
              action={{ title: t('jobReport.notReady.action'), onPress: open('LiveTracking') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function Report({ booking }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const { car, service, mechanic, items, total } = booking;
  const quote = quotedTotal(booking);
  const makeUp = { quote: formatMoney(quote), approved: formatMoney(total - quote) };
  return (
    <>
      <HeroCard
        icon="clipboard-check-outline"
        label={service.name}
        value={formatMoney(total)}
        note={t(total > quote ? 'jobReport.makeUp' : 'jobReport.asQuoted', makeUp)}
      />
      <Card>
        <Fact icon="car-outline" label={t('jobReport.car')} value={carName(car)} note={car.regNo} />
        <Fact
          icon="account-wrench-outline"
          label={t('jobReport.doneBy')}
          value={mechanic?.name}
          note={date(lastStepAt(booking, 'completed'))}
        />
      </Card>
      <WorkNotes booking={booking} />
      <ItemRecord
        booking={booking}
        items={items.filter(isBilled)}
        title={t('jobReport.fitted')}
        note={t('jobReport.fittedNote')}
      />
      <Checklist booking={booking} />
      <CarCondition booking={booking} />
      <ItemRecord
        booking={booking}
        items={items.filter((item) => !isBilled(item))}
        title={t('jobReport.notBilled')}
        note={t('jobReport.notBilledNote')}
      />
    </>
  );
}
