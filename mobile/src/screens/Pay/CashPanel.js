import { formatMoney } from '@doorstep/core/money';
import { awaitsConfirmation, isInvoiced, MECHANIC_METHODS } from '@doorstep/core/payments';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ErrorBanner, Text, useConfirm } from '../../components';
import { useRecordCash } from '../../queries/payments';
import { METHOD_ICONS } from './history';

/** For the mechanic: what to collect, and how the owner has answered. Draws nothing until there is a bill. */
export function CashPanel({ booking }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const record = useRecordCash();
  if (!isInvoiced(booking)) return null;

  const recorded = booking.payments.find(awaitsConfirmation);
  if (recorded) {
    const state = recorded.disputeReason ? 'disputed' : 'waiting';
    const title = t(`pay.collect.${state}`, { amount: formatMoney(recorded.amount) });
    return <Banner tone="warning" title={title} message={t(`pay.collect.${state}Note`)} />;
  }
  if (booking.due === 0) {
    return <Banner tone="success" title={t('pay.collect.settled')} message={t('pay.collect.settledNote')} />;
  }

  const amount = formatMoney(booking.due);
  async function recordAs(method) {
    const question = { title: t(`pay.collect.ask.${method}`, { amount }), message: t('pay.collect.askNote') };
    if (await confirm({ ...question, icon: METHOD_ICONS[method], confirmLabel: t('pay.collect.record') })) {
      record.mutate({ bookingId: booking.id, method });
    }
  }

  return (
    <Card>
      <Text variant="overline" color="muted">
        {t(booking.status === 'cancelled' ? 'jobRun.feeToCollect' : 'pay.collect.title')}
      </Text>
      <Text variant="display">{amount}</Text>
      {booking.paymentStatus === 'pending' ? <Banner message={t('pay.collect.onlinePending')} /> : null}
      <ErrorBanner error={record.error} />
      {MECHANIC_METHODS.map((method) => (
        <Button
          key={method}
          large
          variant={method === 'cash' ? 'primary' : 'secondary'}
          icon={METHOD_ICONS[method]}
          title={t(`pay.collect.button.${method}`)}
          busy={record.isPending && record.variables.method === method}
          disabled={record.isPending}
          onPress={() => recordAs(method)}
        />
      ))}
    </Card>
  );
}
