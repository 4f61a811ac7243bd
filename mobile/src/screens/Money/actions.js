// What an admin can do to one payment or refund. The Money tab and a booking's own page share these.
import { bankMatchForm, disputeDecisionForm, refundTransfer } from '@doorstep/core/inputs/payments';
import { formatMoney, rupeesText } from '@doorstep/core/money';
import { isHeld, isReceived } from '@doorstep/core/payments';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormChoices, FormField } from '../../components';
import { useForm } from '../../forms/useForm';
import { useDecideCash, useMatchPayment, useRecordTransfer } from '../../queries/money';
import { Contact } from '../Operations/Contact';
import { FormSheet } from './FormSheet';
import { SheetButton } from './SheetButton';

function MatchSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const match = useMatchPayment(payment);
  const defaultValues = {
    bankReference: isHeld(payment) ? payment.bankReference : '',
    amount: rupeesText(payment.amount),
  };
  const form = useForm(bankMatchForm, { defaultValues });
  const field = { control: form.control, disabled: isHeld(payment) };
  return (
    <FormSheet
      form={form}
      send={match.mutateAsync}
      title={t('money.match.title')}
      note={payment.orderRef}
      onClose={onClose}
    >
      <Banner message={t(isHeld(payment) ? 'money.match.held' : 'money.match.note')} />
      <FormField {...field} name="bankReference" label={t('money.match.reference')} keypad="code" />
      <FormField {...field} name="amount" label={t('money.match.amount')} keypad="decimal" prefix="₹" />
    </FormSheet>
  );
}

function DecisionSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const decide = useDecideCash(payment);
  const form = useForm(disputeDecisionForm, { defaultValues: { received: null, part: '', reason: '' } });
  const isPart = useWatch({ control: form.control, name: 'received' }) === 'part';
  const amount = formatMoney(payment.amount);
  const options = [true, 'part', false].map((value) => ({
    value,
    title: t(`money.decide.${value}.title`),
    note: t(`money.decide.${value}.note`, { amount }),
  }));
  return (
    <FormSheet
      form={form}
      send={decide.mutateAsync}
      title={t('money.decide.title')}
      action={t('money.decide.save')}
      onClose={onClose}
    >
      {payment.disputeReason ? <Banner title={t('money.decide.said')} message={payment.disputeReason} /> : null}
      {payment.customerPhone ? (
        <Contact part="customer" name={payment.customerName} phone={payment.customerPhone} />
      ) : null}
      {payment.mechanicPhone ? (
        <Contact part="mechanic" name={payment.mechanicName} phone={payment.mechanicPhone} />
      ) : null}
      <FormChoices control={form.control} name="received" label={t('money.decide.ask', { amount })} options={options} />
      {isPart ? (
        <FormField
          control={form.control}
          name="part"
          label={t('money.decide.partAmount')}
          keypad="decimal"
          prefix="₹"
        />
      ) : null}
      <FormField control={form.control} name="reason" label={t('kit.reason')} multiline />
    </FormSheet>
  );
}

function TransferSheet({ refund, onClose }) {
  const { t } = useTranslation();
  const transfer = useRecordTransfer(refund);
  const form = useForm(refundTransfer, { defaultValues: { reference: '' } });
  return (
    <FormSheet form={form} send={transfer.mutateAsync} title={t('money.transfer.title')} onClose={onClose}>
      <Banner message={t('money.transfer.note', { amount: formatMoney(refund.amount) })} />
      {refund.customerPhone ? (
        <Contact part="customer" name={refund.customerName} phone={refund.customerPhone} />
      ) : null}
      <FormField
        control={form.control}
        name="reference"
        label={t('money.transfer.reference')}
        hint={t('money.transfer.hint')}
      />
    </FormSheet>
  );
}

export function PaymentAction({ payment }) {
  const { t } = useTranslation();
  if (payment.method === 'online') {
    const title = t(isReceived(payment) ? 'money.match.again' : 'money.match.open');
    return <SheetButton title={title} sheet={(close) => <MatchSheet payment={payment} onClose={close} />} />;
  }
  if (payment.status !== 'created') return null;
  return (
    <SheetButton
      title={t('money.decide.open')}
      sheet={(close) => <DecisionSheet payment={payment} onClose={close} />}
    />
  );
}

export function RefundAction({ refund }) {
  const { t } = useTranslation();
  if (refund.transferredAt) return null;
  return (
    <SheetButton
      title={t('money.transfer.open')}
      sheet={(close) => <TransferSheet refund={refund} onClose={close} />}
    />
  );
}
