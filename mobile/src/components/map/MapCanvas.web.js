import { lazy, Suspense } from 'react';
import { Loading } from '../feedback/states';

// Offline, the chunk can't be fetched. The screen is still of use around an empty frame.
const LeafletMap = lazy(() => import('./leaflet/LeafletMap').catch(() => ({ default: () => null })));

export function MapCanvas(props) {
  return (
    <Suspense fallback={<Loading />}>
      <LeafletMap {...props} />
    </Suspense>
  );
}
