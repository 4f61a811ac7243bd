import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Icon, Row, Text, useConfirm } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useChangeStatus } from '../../queries/bookings';
import { useBringCarBack } from '../../queries/job-sheet';
import { serverNow } from '../../services/server-clock';
import { useSteady } from '../Approvals/useSteady';
import { OfferReminder } from '../JobQueue/OfferReminder';
import { AskOfficeButton } from './AskOfficeButton';
import { CarSheet } from './CarSheet';
import { CompleteSheet } from './CompleteSheet';
import { blockOn, isFarTooEarly, isHandover, nextStepOf } from './next-step';

const ICONS = {
  en_route: 'motorbike',
  arrived: 'map-marker-check-outline',
  picked_up: 'car-key',
  in_progress: 'wrench-outline',
  dropped: 'car-arrow-left',
  return: 'car-arrow-left',
  completed: 'check-bold',
};

/** The one large button at the foot of the job. */
export function NextStep({ booking, toQueue }) {
  const step = nextStepOf(booking);
  const steady = useSteady(step);
  return (
    <>
      <OfferReminder />
      {step ? (
        <Step key={step} booking={booking} step={step} steady={steady} />
      ) : (
        <Button large variant="secondary" disabled={!steady} {...toQueue} />
      )}
    </>
  );
}

function Step({ booking, step, steady }) {
  const { t } = useTranslation();
  const { slot } = useCityTime();
  const confirm = useConfirm();
  const changeStatus = useChangeStatus(booking.id);
  const bringBack = useBringCarBack(booking.id);
  const [asking, setAsking] = useState(false);
  const block = blockOn(booking, step);
  const hasForm = isHandover(booking, step) || ['dropped', 'return', 'completed'].includes(step);
  const StepSheet = step === 'completed' ? CompleteSheet : CarSheet;

  async function take(details) {
    await (step === 'return' ? bringBack.mutateAsync(details) : changeStatus.mutateAsync({ status: step, ...details }));
    impactAsync();
  }

  async function press() {
    if (hasForm) return setAsking(true);
    if (step === 'en_route' && isFarTooEarly(booking, serverNow())) {
      const question = t('jobRun.early', { slot: slot(booking.slotStart, booking.slotEnd), returnObjects: true });
      if (!(await confirm({ ...question, icon: 'clock-alert-outline' }))) return;
    }
    // A failure shows above the button.
    await take().catch(() => {});
  }

  return (
    <>
      {hasForm ? null : <ErrorBanner error={changeStatus.error} />}
      {block ? (
        <Row role="status">
          <Icon name="lock-outline" size={18} color="warning" />
          <Text variant="label" color="warning" flex>
            {t(`jobRun.blocked.${block.reason}`, { count: block.count })}
          </Text>
        </Row>
      ) : null}
      {block?.reason === 'codeLocked' ? <AskOfficeButton bookingId={booking.id} /> : null}
      <Button
        large
        icon={ICONS[step]}
        title={t(`jobRun.step.${step}`)}
        busy={changeStatus.isPending}
        disabled={Boolean(block) || !steady}
        onPress={press}
      />
      {asking && !block ? (
        <StepSheet booking={booking} step={step} onSend={take} onClose={() => setAsking(false)} />
      ) : null}
    </>
  );
}
