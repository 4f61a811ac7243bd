import { useEffect } from 'react';
import { useLocationAccess } from '../../queries/duty';
import { useMechanicProfile } from '../../queries/mechanics';
import { followDuty } from '../../services/duty/sharing';

/** Keeps the position watcher in step with the mechanic's duty and job. The watcher outlives this component. */
export default function PositionSharing() {
  const { data: profile, isFetchedAfterMount, dataUpdatedAt } = useMechanicProfile();
  const location = useLocationAccess()?.location;

  useEffect(() => {
    if (profile && isFetchedAfterMount) followDuty(profile);
  }, [profile, isFetchedAfterMount, dataUpdatedAt, location]);

  return null;
}
