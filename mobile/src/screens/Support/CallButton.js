import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  Fact,
  IconButton,
  Loading,
  Sheet,
  Text,
  useOpenLink,
} from '../../components';
import { useMe } from '../../queries/me';
import { useStartCall } from '../../queries/support';

/** Calls the other party of a booking without showing either number. Other props go to the button. */
export function CallButton({ bookingId, compact, ...button }) {
  const { t } = useTranslation();
  const call = useStartCall(bookingId);
  const [open, setOpen] = useState(false);
  const title = t(useMe()?.role === 'mechanic' ? 'support.call.customer' : 'support.call.mechanic');

  function start() {
    setOpen(true);
    call.mutate();
  }

  return (
    <>
      {compact ? (
        <IconButton icon="phone" variant="tinted" label={title} onPress={start} {...button} />
      ) : (
        <Button icon="phone" variant="tinted" title={title} onPress={start} {...button} />
      )}
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {call.isPending ? <Loading /> : null}
        <ErrorBanner error={call.error} onRetry={call.mutate} />
        {call.data?.pin ? <Bridge {...call.data} /> : null}
        {call.data && !call.data.pin ? (
          <EmptyState
            compact
            icon="phone-incoming-outline"
            title={t('support.call.backTitle')}
            message={t('support.call.backMessage')}
            action={{ title: t('support.call.done'), onPress: () => setOpen(false) }}
          />
        ) : null}
      </Sheet>
    </>
  );
}

function Bridge({ bridgeNumber, pin }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  // Each comma makes the dialler pause, and it then keys in the PIN.
  const dial = () => openLink(`tel:${bridgeNumber},,${pin}`);
  return (
    <>
      <Text color="muted">{t('support.call.bridgeMessage')}</Text>
      <Card>
        <Fact icon="phone-lock-outline" label={t('support.call.number')} value={bridgeNumber} />
        <Fact icon="dialpad" label={t('support.call.pin')} value={pin} />
      </Card>
      <Button large icon="phone" title={t('support.call.dial')} onPress={dial} />
    </>
  );
}
