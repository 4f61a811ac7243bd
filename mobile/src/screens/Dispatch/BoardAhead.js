import { useEffect } from 'react';
import { useCities } from '../../queries/cities';
import { useBoardAhead } from '../../queries/dispatch';
import { useMe, useUpdateMe } from '../../queries/me';

/** Fetches the board of the admin's own city beside the cities and the screen's code, instead of after them. */
export function BoardAhead() {
  const { cityId } = useMe();
  const firstServedId = useCities().data?.items.find(({ active }) => active)?.id;
  const { mutate: updateMe } = useUpdateMe();

  // A new admin has no city, and takes the one that the board would open on.
  useEffect(() => {
    if (!cityId && firstServedId) updateMe({ cityId: firstServedId });
  }, [cityId, firstServedId, updateMe]);

  return cityId ? <CityAhead cityId={cityId} /> : null;
}

function CityAhead({ cityId }) {
  useBoardAhead(cityId);
  return null;
}
