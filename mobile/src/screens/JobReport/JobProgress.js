import { isFinished, isOpen } from '@doorstep/core/booking-status';
import { isBeingWorkedOn } from '@doorstep/core/job-sheet';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, useConfirm } from '../../components';
import { useConfirmCarBack } from '../../queries/job-sheet';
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
      {booking.returnPending ? <CarReturn booking={booking} /> : null}
      {isBeingWorkedOn(booking) ? <Checklist booking={booking} /> : null}
      <CarCondition booking={booking} />
      {isOpen(booking) ? <ItemRecord booking={booking} items={leftOut} title={t('jobReport.notBilled')} /> : null}
    </>
  );
}

function CarReturn({ booking }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmBack = useConfirmCarBack(booking.id);
  const stage = booking.atReturn ? 'here' : 'away';

  async function sayItIsBack() {
    if (await confirm(t('jobReport.return.ask', { returnObjects: true }))) confirmBack.mutate();
  }

  return (
    <>
      <Banner icon="car-arrow-left" {...t(`jobReport.return.${stage}`, { returnObjects: true })} />
      <ErrorBanner error={confirmBack.error} />
      <Button
        large
        variant={booking.atReturn ? 'primary' : 'secondary'}
        icon="check"
        title={t('jobReport.return.confirm')}
        busy={confirmBack.isPending}
        onPress={sayItIsBack}
      />
    </>
  );
}
