import { formatMoney } from '@doorstep/core/money';
import { PICKUP_FEE } from '@doorstep/core/quote';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ChoiceGroup, QueryState, Row, Screen, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { CarPicker } from '../Garage/CarPicker';
import { AddressSheet } from './AddressSheet';
import { useBookingDraft } from './useBookingDraft';
import { WhenSection } from './WhenSection';
import { WhereSection } from './WhereSection';

export default function BookingSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = useBookingDraft(route.params);
  const [addingAddress, setAddingAddress] = useState(false);
  const { service, car, mode, address, when } = draft;

  // The slots open at the foot of the page, which a small phone doesn't show.
  const scroller = useRef(null);
  const revealSlots = () => requestAnimationFrame(() => scroller.current?.scrollToEnd());

  function proceed() {
    // From here on it is the customer's own choice, so that coming back shows if it has gone.
    draft.setWhen(when);
    const { timing, slotId } = when;
    const order = { serviceId: service.id, carId: car.id, mode, addressId: address.id, timing };
    navigation.navigate('Checkout', slotId ? { ...order, slotId } : order);
  }

  return (
    <Screen
      scrollRef={scroller}
      title={t('booking.title')}
      subtitle={service?.name}
      footer={
        draft.basics.data && <Footer draft={draft} onAddAddress={() => setAddingAddress(true)} onContinue={proceed} />
      }
    >
      <QueryState query={draft.basics}>
        {() => (
          <>
            <CarPicker cars={draft.cars} value={car?.id} onChange={(carId) => navigation.setParams({ carId })} />
            {car && draft.price === null ? (
              <Banner tone="warning" title={t('services.notOffered.title', { car: car.model })} />
            ) : null}
            <ModeChoice draft={draft} />
            <WhereSection draft={draft} onAdd={() => setAddingAddress(true)} />
            {draft.cityId ? <WhenSection draft={draft} onSlotsOpen={revealSlots} /> : null}
          </>
        )}
      </QueryState>
      {addingAddress ? (
        <AddressSheet
          onClose={() => setAddingAddress(false)}
          onSaved={(saved) => {
            draft.setAddress(saved);
            setAddingAddress(false);
          }}
        />
      ) : null}
    </Screen>
  );
}

function ModeChoice({ draft: { service, mode, setMode } }) {
  const { t } = useTranslation();
  const pickupNote = service.pickupAllowed
    ? t('booking.mode.pickupNote', { fee: formatMoney(PICKUP_FEE) })
    : t('booking.mode.noPickup');
  const options = [
    { value: 'doorstep', icon: 'home-map-marker', note: t('booking.mode.doorstepNote') },
    { value: 'pickup', icon: 'car-key', note: pickupNote, disabled: !service.pickupAllowed },
  ].map((option) => ({ ...option, title: t(`booking.mode.${option.value}`) }));
  return <ChoiceGroup row name={t('booking.mode.title')} options={options} value={mode} onChange={setMode} />;
}

/** The price and the time stay in view, so that nothing is agreed to unseen. */
function Footer({ draft: { price, address, cityId, slots, when }, onAddAddress, onContinue }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const slot = slots?.find(({ id }) => id === when?.slotId);
  const time = when?.timing === 'instant' ? t('booking.when.instant') : slot && times.slot(slot.start, slot.end);
  const needsAddress = !address || !cityId;

  return (
    <Row gap="md">
      <Stack gap="none" flex>
        {price === null ? null : <Text variant="heading">{formatMoney(price)}</Text>}
        <Text variant="caption" color="muted">
          {time ?? t('booking.when.choose')}
        </Text>
      </Stack>
      {needsAddress ? (
        <Button large flex title={t('booking.address.addShort')} onPress={onAddAddress} />
      ) : (
        <Button large flex title={t('booking.continue')} disabled={price === null || !time} onPress={onContinue} />
      )}
    </Row>
  );
}
