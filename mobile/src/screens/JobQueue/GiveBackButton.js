import { isBeforeHandover } from '@doorstep/core/booking-status';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReasonSheet, useToast } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useGiveBack } from '../../queries/jobs';

/** For the mechanic's job sheet. It draws nothing once the car is handed over. */
export function GiveBackButton({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const giveBack = useGiveBack(booking.id);
  const [asking, setAsking] = useState(false);
  if (!isBeforeHandover(booking)) return null;

  async function submit(reason) {
    await giveBack.mutateAsync(reason);
    toast(t('jobQueue.giveBack.done'));
    goToTab(navigation, 'JobQueue');
  }

  return (
    <>
      <Button variant="danger" icon="undo" title={t('jobQueue.giveBack.title')} onPress={() => setAsking(true)} />
      <ReasonSheet
        visible={asking}
        danger
        title={t('jobQueue.giveBack.title')}
        message={t('jobQueue.giveBack.message')}
        confirmLabel={t('jobQueue.giveBack.confirm')}
        onSubmit={submit}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
