import { HANDOVER_TRIES, isBeforeHandover } from '@doorstep/core/booking-status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Fact, ReasonSheet } from '../../components';
import { useConfirmCarBack, useWaiveHandover } from '../../queries/job-sheet';
import { CarCondition } from '../JobReport/CarCondition';
import { Checklist } from '../JobReport/Checklist';
import { WorkNotes } from '../JobReport/WorkNotes';
import { ItemRecord } from './ItemRecord';

export function HandoverPanel({ booking }) {
  const { t } = useTranslation();
  const waive = useWaiveHandover(booking.id);
  const [asking, setAsking] = useState(false);
  if (!isBeforeHandover(booking) || !booking.mechanicId) return null;

  const { handoverTries: tries, handoverWaived } = booking;
  const state = handoverWaived ? 'waived' : tries >= HANDOVER_TRIES ? 'locked' : 'tries';
  const text = t('approvals.admin.handover', { tries, limit: HANDOVER_TRIES, returnObjects: true });
  return (
    <Card tone={state === 'locked' ? 'warning' : undefined}>
      <Fact icon="key-outline" label={text.title} value={text[state]} />
      {handoverWaived ? null : <Button variant="secondary" title={text.waive} onPress={() => setAsking(true)} />}
      <ReasonSheet
        visible={asking}
        title={text.waive}
        message={text.message}
        confirmLabel={text.confirm}
        onSubmit={waive.mutateAsync}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

export function CarReturnPanel({ booking }) {
  const { t } = useTranslation();
  const confirmBack = useConfirmCarBack(booking.id);
  const [asking, setAsking] = useState(false);
  if (!booking.returnPending) return null;

  const text = t('approvals.admin.return', { returnObjects: true });
  return (
    <>
      <Banner
        tone="warning"
        icon="car-arrow-left"
        title={booking.atReturn ? text.here : text.away}
        message={text.note}
        action={{ title: text.open, onPress: () => setAsking(true) }}
      />
      <ReasonSheet
        visible={asking}
        title={text.open}
        message={text.message}
        confirmLabel={text.confirm}
        onSubmit={confirmBack.mutateAsync}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** All that the owner and the mechanic saw, for settling a dispute. */
export function JobRecordPanel({ booking }) {
  const { t } = useTranslation();
  return (
    <>
      <ItemRecord booking={booking} title={t('approvals.admin.items')} note={t('approvals.admin.itemsNote')} />
      {booking.atHandover ? <Checklist booking={booking} /> : null}
      <CarCondition booking={booking} />
      <WorkNotes booking={booking} />
    </>
  );
}
