import { lazy, Suspense, useState } from 'react';
import { Loading } from '../feedback/states';

// Offline, the chunk can't be fetched. The screen is still of use around an empty frame, and the next map tries again.
const loadMap = () => lazy(() => import('./leaflet/LeafletMap').catch(() => ({ default: () => null })));

export function MapCanvas(props) {
  const [LeafletMap] = useState(loadMap);
  return (
    <Suspense fallback={<Loading />}>
      <LeafletMap {...props} />
    </Suspense>
  );
}
