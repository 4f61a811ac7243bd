import { useCities } from '../../queries/cities';

/** Gives "Indiranagar, Bengaluru" for a booking. Where a city has no localities, the area is the city itself. */
export function usePlaceName() {
  const cities = useCities().data?.items ?? [];
  return ({ address: { area }, cityId }) => {
    const city = cities.find(({ id }) => id === cityId)?.name ?? area;
    return city === area ? area : `${area}, ${city}`;
  };
}
