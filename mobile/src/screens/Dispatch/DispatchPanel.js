import { isOngoing } from '@doorstep/core/booking-status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { JobSheet } from './JobSheet';

/** On an admin's page for a booking: the board's sheet for that job. */
export function DispatchPanel({ booking }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!isOngoing(booking)) return null;
  return (
    <>
      <Button
        variant="tinted"
        icon="account-switch-outline"
        title={t(booking.mechanicId ? 'dispatch.changeMechanic' : 'dispatch.findMechanic')}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <JobSheet bookingId={booking.id} title={booking.service.name} linked={false} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}
