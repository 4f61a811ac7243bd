import { isCancellable } from '@doorstep/core/booking-status';
import { CANCELLATION_FEE } from '@doorstep/core/cancellation';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, ReasonSheet } from '../../components';
import { useChangeStatus } from '../../queries/bookings';

export function CancelPanel({ booking }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (!isCancellable(booking)) return null;
  return (
    <>
      <Button
        variant="danger"
        icon="close-circle-outline"
        title={t('operations.cancel.title')}
        onPress={() => setAsking(true)}
      />
      {asking ? <CancelSheet booking={booking} onClose={() => setAsking(false)} /> : null}
    </>
  );
}

function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const change = useChangeStatus(booking.id);
  const [noShow, setNoShow] = useState(false);
  return (
    <ReasonSheet
      danger
      title={t('operations.cancel.title')}
      message={t(noShow ? 'operations.cancel.messageWithFee' : 'operations.cancel.message')}
      onSubmit={(reason) => change.mutateAsync({ status: 'cancelled', reason, noShow })}
      onClose={onClose}
    >
      {booking.status === 'arrived' ? (
        <Checkbox
          label={t('operations.cancel.noShow')}
          note={t('operations.cancel.noShowNote', { fee: formatMoney(CANCELLATION_FEE) })}
          value={noShow}
          onChange={setNoShow}
        />
      ) : null}
    </ReasonSheet>
  );
}
