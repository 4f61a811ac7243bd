import { useEffect } from 'react';
import { useIsSimulated } from '../../queries/demo';
import { useLocationAccess } from '../../queries/duty';
import { useMechanicProfile } from '../../queries/mechanics';
import { followDuty, OFF_DUTY } from '../../services/duty/sharing';

/** Keeps the position watcher in step with the mechanic's duty and job. The watcher outlives this component. */
export default function PositionSharing() {
  const { data: profile, isFetchedAfterMount, dataUpdatedAt, refetch } = useMechanicProfile();
  const location = useLocationAccess()?.location;
  const isSimulated = useIsSimulated();

  // An answer from just before this mounted is not acted on, and may predate the approval that made this a mechanic.
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch]);

  // Each poll and each change of permission is a chance for a watcher that failed to start.
  useEffect(() => {
    if (profile && isFetchedAfterMount) followDuty(isSimulated ? OFF_DUTY : profile);
  }, [profile, isFetchedAfterMount, dataUpdatedAt, location, isSimulated]);

  return null;
}
