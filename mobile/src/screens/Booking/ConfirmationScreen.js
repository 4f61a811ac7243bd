import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, Fact, IconTile, QueryState, Row, Screen, Stack, Text } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useBooking } from '../../queries/bookings';
import { useStartPayment } from '../../queries/payments';
import { useWhen } from '../Bookings/useWhen';
import { CATEGORY_LOOK } from '../Services/category-look';
import { ADDRESS_ICONS } from './address-icons';

const NEXT_STEPS = ['mechanic', 'handover', 'approve'];

export default function ConfirmationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const paysNow = query.data?.payMethod === 'online' && query.data.due > 0;

  const start = useStartPayment();
  const pay = () => start.mutate({ bookingId }, { onSuccess: () => navigation.replace('Invoice', { bookingId }) });

  const footer = (
    <>
      <ErrorBanner error={start.error} />
      {paysNow ? (
        <Button
          large
          title={t('booking.done.pay', { due: formatMoney(query.data.due) })}
          busy={start.isPending}
          onPress={pay}
        />
      ) : null}
      <Row>
        <Button flex variant="secondary" title={t('booking.done.home')} onPress={() => goToTab(navigation, 'Home')} />
        <Button
          flex={1.5}
          variant={paysNow ? 'tinted' : 'primary'}
          title={t('booking.done.track')}
          onPress={() => navigation.replace('LiveTracking', { bookingId })}
        />
      </Row>
    </>
  );
  return (
    <Screen back={false} footer={footer}>
      <QueryState query={query}>{(booking) => <Summary booking={booking} />}</QueryState>
    </Screen>
  );
}

function Summary({ booking }) {
  const { t } = useTranslation();
  const when = useWhen();
  const { service, car, address } = booking;
  // Reached through the browser's history, the page may be about a booking that has since been cancelled.
  const isCancelled = booking.status === 'cancelled';
  return (
    <>
      <Stack gap="xs" align="center" pad="md">
        <IconTile
          round
          size={88}
          icon={isCancelled ? 'close' : 'check-bold'}
          tone={isCancelled ? 'danger' : 'success'}
        />
        <Text variant="title" align="center" role="heading" aria-level={1}>
          {t(isCancelled ? 'kit.status.cancelled' : 'booking.done.title')}
        </Text>
        <Text color="muted" selectable>
          {t('booking.done.reference', { reference: booking.reference })}
        </Text>
      </Stack>
      <Card>
        <Fact {...CATEGORY_LOOK[service.category]} label={`${car.model} · ${car.regNo}`} value={service.name} />
        <Fact icon="calendar-clock" label={t('booking.done.when')} value={when(booking)} />
        <Fact icon={ADDRESS_ICONS[address.label]} label={t(`booking.mode.${booking.mode}`)} value={address.text} />
        <Fact
          icon="wallet-outline"
          label={t(`checkout.pay.${booking.payMethod}`)}
          value={formatMoney(booking.total)}
          note={t('checkout.totalNote')}
        />
      </Card>
      {isCancelled ? null : (
        <Card tone="brand" gap="sm">
          <Text variant="subheading">{t('booking.done.next.title')}</Text>
          {NEXT_STEPS.map((step, index) => (
            <Row key={step} align="start">
              <Text variant="label" color="brand" style={{ width: 12 }}>
                {index + 1}
              </Text>
              <Text variant="caption" flex>
                {t(`booking.done.next.${step}`)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
