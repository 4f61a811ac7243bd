import { lazy, Suspense, useState } from 'react';
import { Loading } from '../feedback/states';

// Offline, the chunk can't be fetched. The screen is still of use around an empty frame, and the next map tries again.
const fetchMap = () => import('./leaflet/LeafletMap').catch(() => ({ default: () => null }));
const loadMap = () => lazy(fetchMap);

/** For a screen whose map waits for data, so that the map's code comes meanwhile. */
export const preloadMap = () => void fetchMap();

export function MapCanvas(props) {
  const [LeafletMap] = useState(loadMap);
  return (
    <Suspense fallback={<Loading />}>
      <LeafletMap {...props} />
    </Suspense>
  );
}
