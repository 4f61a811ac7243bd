import { cityServing } from '@doorstep/core/geo';
import { labourFor, PICKUP_FEE } from '@doorstep/core/quote';
import { useState } from 'react';
import { useAddresses } from '../../queries/addresses';
import { useChosenCar } from '../../queries/cars';
import { useCities } from '../../queries/cities';
import { useMe } from '../../queries/me';
import { useService } from '../../queries/services';
import { useInstant, useSlots } from '../../queries/slots';
import { resolveTiming } from './timing';

/** Booking setup's choices. Each starts at what a returning customer most likely wants. */
export function useBookingDraft({ serviceId, carId }) {
  const me = useMe();
  const { cars, car } = useChosenCar(carId);
  const service = useService(serviceId, car?.id ?? carId);
  const addresses = useAddresses();
  const cities = useCities();
  const [mode, setMode] = useState('doorstep');
  const [picked, setAddress] = useState(null);
  const [choices, setChoices] = useState({});

  // An address that was just saved is shown before the list has caught up.
  const saved = addresses.data?.items ?? [];
  const places = picked && !saved.some(({ id }) => id === picked.id) ? [picked, ...saved] : saved;
  const address = picked ?? places.find((place) => place.lastUsed) ?? places[0];
  const cityOf = (place) => cityServing(cities.data?.items ?? [], place);

  // The city follows the pin. Until there is one, the customer's own city stands in.
  const cityId = address && cities.data ? cityOf(address)?.id : me.cityId;
  const slots = useSlots(cityId);
  const instant = useInstant(cityId);
  const when =
    slots.data && instant.data
      ? resolveTiming({ choice: choices[cityId], instant: instant.data, slots: slots.data.items })
      : undefined;

  const labour = service.data && car ? labourFor(service.data, car) : null;
  const firstWaiting = (...queries) => queries.find((query) => !query.data) ?? queries[0];
  return {
    basics: firstWaiting(service, cars, addresses, cities),
    availability: firstWaiting(slots, instant),
    service: service.data,
    cars: cars.data?.items,
    car,
    price: labour === null ? null : labour + (mode === 'pickup' ? PICKUP_FEE : 0),
    mode,
    setMode,
    places,
    address,
    setAddress,
    cityOf,
    cityId,
    slots: slots.data?.items,
    instant: instant.data,
    when,
    setWhen: ({ timing, slotId }) => setChoices({ ...choices, [cityId]: { timing, slotId } }),
  };
}
