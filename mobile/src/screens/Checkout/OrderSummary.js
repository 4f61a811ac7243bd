import { CANCELLATION_FEE, cancellationTerms } from '@doorstep/core/cancellation';
import { toMillis } from '@doorstep/core/city-time';
import { cityServing } from '@doorstep/core/geo';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Row, Text } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useAddresses } from '../../queries/addresses';
import { useCars } from '../../queries/cars';
import { useCities } from '../../queries/cities';
import { useSlots } from '../../queries/slots';
import { serverNow } from '../../services/server-clock';
import { ADDRESS_ICONS } from '../Booking/address-icons';
import { CATEGORY_LOOK } from '../Services/category-look';

const itemOf = (query, id) => query.data?.items.find((item) => item.id === id);

/** A slot may be so near that cancelling is never free, which the owner should know before confirming. */
function cancellationCase(slot) {
  if (!slot) return 'instant';
  const booking = { timing: 'slot', status: 'requested', slotStart: toMillis(slot.start), slotEnd: toMillis(slot.end) };
  return cancellationTerms(booking, serverNow()).fee > 0 ? 'near' : 'slot';
}

/** What, for which car, where and when. The screens before this one have loaded all of it. */
export function OrderSummary({ service, carId, mode, addressId, timing, slotId }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const car = itemOf(useCars(), carId);
  const address = itemOf(useAddresses(), addressId);
  const cities = useCities().data?.items;
  const slot = itemOf(useSlots(slotId && address && cities && cityServing(cities, address)?.id), slotId);
  if (!service || !car) return null;

  const when = timing === 'instant' ? t('checkout.instant') : slot && times.slot(slot.start, slot.end);
  return (
    <Card gap="sm">
      <ListRow bare {...CATEGORY_LOOK[service.category]} title={service.name} note={`${carName(car)} · ${car.regNo}`} />
      {when ? <Line icon={timing === 'instant' ? 'lightning-bolt' : 'calendar-clock'} text={when} /> : null}
      {address ? (
        <Line icon={ADDRESS_ICONS[address.label]} text={t(`checkout.where.${mode}`, { address: address.text })} />
      ) : null}
      {when ? (
        <Line
          icon="information-outline"
          text={t(`checkout.cancellation.${cancellationCase(slot)}`, { fee: formatMoney(CANCELLATION_FEE) })}
        />
      ) : null}
    </Card>
  );
}

const Line = ({ icon, text }) => (
  <Row align="start">
    <Icon name={icon} size={18} color="muted" />
    <Text variant="caption" flex>
      {text}
    </Text>
  </Row>
);
