import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, ReasonSheet, Text } from '../../components';
import { useConfirmCash, useDisputeCash } from '../../queries/payments';

/** Asks the owner about what the mechanic says they were handed. */
export function CashConfirmation({ payment }) {
  const { t } = useTranslation();
  const confirm = useConfirmCash(payment);
  const dispute = useDisputeCash(payment);
  const [disputing, setDisputing] = useState(false);

  const amount = formatMoney(payment.amount);
  const disputed = Boolean(payment.disputeReason);
  return (
    <Card tone="warning">
      <Text variant="subheading" role="heading" aria-level={2}>
        {disputed ? t('pay.cash.disputed') : t(`pay.cash.ask.${payment.method}`, { amount })}
      </Text>
      <Text>{t(disputed ? 'pay.cash.disputedNote' : 'pay.cash.askNote', { amount })}</Text>
      <ErrorBanner error={confirm.error} />
      <Button
        title={t('pay.cash.confirm', { amount })}
        variant={disputed ? 'secondary' : 'primary'}
        icon="check"
        busy={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
      {disputed ? null : (
        <Button title={t('pay.cash.dispute')} variant="secondary" onPress={() => setDisputing(true)} />
      )}
      <ReasonSheet
        visible={disputing}
        title={t('pay.cash.disputeTitle')}
        message={t('pay.cash.disputeNote')}
        label={t('pay.cash.disputeLabel')}
        confirmLabel={t('pay.cash.disputeSend')}
        onSubmit={(reason) => dispute.mutateAsync({ reason })}
        onClose={() => setDisputing(false)}
      />
    </Card>
  );
}
