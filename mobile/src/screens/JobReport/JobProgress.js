import { isFinished, isOpen } from '@doorstep/core/booking-status';
import { isBeingWorkedOn } from '@doorstep/core/job-sheet';
import { useTranslation } from 'react-i18next';
import { ItemRecord } from '../Approvals/ItemRecord';
import { CarCondition } from './CarCondition';
import { Checklist } from './Checklist';

/** What the owner sees of the job sheet as it fills. Once the job is done, the job report takes over. */
export function JobProgress({ booking }) {
  const { t } = useTranslation();
  const leftOut = booking.items.filter((item) => item.approval === 'declined' || item.notFitted);
  if (isFinished(booking) && !booking.returnPending) return null;
  return (
    <>
      {isBeingWorkedOn(booking) ? <Checklist booking={booking} /> : null}
      <CarCondition booking={booking} />
      {isOpen(booking) ? <ItemRecord booking={booking} items={leftOut} title={t('jobReport.notBilled')} /> : null}
    </>
  );
}
